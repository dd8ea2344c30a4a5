import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { triggerHaptic } from "../../utils/haptics";
import Icon from "./Icon";
import ListRow from "./ListRow";

const OptionRow = ({ isSelected = false, isDisabled = false, onPress, trailing, ...rowProps }) => {
  const handlePress = () => {
    triggerHaptic("selection");
    onPress();
  };

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={handlePress}
      trailing={
        <>
          {trailing}
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            color={isSelected ? "brand" : "inputBorder"}
          />
        </>
      }
      style={[styles.row, isSelected && styles.selected, isDisabled && styles.disabled]}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSurface },
  disabled: { opacity: 0.55 },
});

export default OptionRow;
