import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { triggerHaptic } from "../../utils/haptics";
import Chip from "./Chip";

/** `value` is the selected option's value, or an array of them. Unless wrapped, the row scrolls across the gutter. */
const ChipRow = ({ options, value, onChange, isWrapped = false }) => {
  const selectedValues = Array.isArray(value) ? value : [value];

  const handlePress = (option) => {
    triggerHaptic("selection");
    onChange(option.value);
  };

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isDisabled={option.isDisabled}
      isSelected={selectedValues.includes(option.value)}
      onPress={() => handlePress(option)}
    />
  ));

  if (isWrapped) return <View style={styles.wrappedRow}>{chips}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  wrappedRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 2 },
});

export default ChipRow;
