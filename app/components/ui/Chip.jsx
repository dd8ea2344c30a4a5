import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const Chip = ({ label, icon, isSelected = false, isDisabled, numberOfLines, style, ...touchableProps }) => {
  const color = isSelected ? "brandText" : "banner";

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      hitSlop={2}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="label"
        weight={isSelected ? "semibold" : "medium"}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.fillStrong,
    borderRadius: radii.full,
    backgroundColor: colors.fillStrong,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandFill },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

export default Chip;
