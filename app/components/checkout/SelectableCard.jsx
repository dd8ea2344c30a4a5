import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { triggerHaptic } from "../../utils/haptics";
import { Icon, Touchable } from "../ui";

/** One of a row of equally wide radio cards. */
const SelectableCard = ({ isSelected, onSelect, children, ...touchableProps }) => {
  const handlePress = () => {
    triggerHaptic("selection");
    onSelect();
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.card, isSelected && styles.selectedCard]}
      {...touchableProps}
    >
      {children}
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={24} color="brand" />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The padding compensates for the border's width, so that selecting a card does not move its content.
  card: { flex: 1, padding: spacing.md + 1, borderWidth: 1, borderColor: colors.border, borderRadius: radii.xl },
  selectedCard: {
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandSurface,
  },
  checkmark: { position: "absolute", top: spacing.sm, right: spacing.sm },
});

export default SelectableCard;
