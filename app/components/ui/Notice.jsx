import { StyleSheet, View } from "react-native";

import { colors, messageStyles, radii, spacing, tones } from "../../constants/theme";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

const Notice = ({ tone = "info", icon, title, message, actionTitle, onActionPress, style }) => {
  const messageStyle = messageStyles[tone];
  const { background, foreground } = tones[messageStyle.tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? messageStyle.icon} color={foreground} />
      <View style={styles.body}>
        <View accessible role={tone === "error" ? "alert" : undefined} aria-live="polite">
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          {message ? (
            <Text variant="label" weight="regular">
              {message}
            </Text>
          ) : null}
        </View>
        {actionTitle ? (
          <Button variant="link" title={actionTitle} onPress={onActionPress} style={styles.action} />
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderRadius: radii.lg },
  body: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.md },
});

export default Notice;
