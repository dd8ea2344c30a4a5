import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Button, Text } from "../ui";

const PlayerMessage = ({ title, message, actionIcon, actionTitle, onActionPress, children }) => (
  <View style={styles.message}>
    <Text role="heading" aria-live="polite" variant="title" color="textInverse" align="center" numberOfLines={2}>
      {title}
    </Text>
    {message ? (
      <Text color="textInverse" align="center">
        {message}
      </Text>
    ) : null}
    <Button icon={actionIcon} title={actionTitle} onPress={onActionPress} style={styles.action} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xxl },
  action: { marginTop: spacing.md, marginBottom: spacing.xs, paddingHorizontal: spacing.xxxl },
});

export default PlayerMessage;
