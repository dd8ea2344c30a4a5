import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, tones } from "../../constants/theme";
import Icon from "./Icon";
import Text from "./Text";

const Badge = ({ label, tone = "neutral", icon, style, ...textProps }) => {
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label} {...textProps}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});

export default Badge;
