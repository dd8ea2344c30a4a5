import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import BoundedText from "./BoundedText";

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

const BarChart = ({ bars, formatValue = String, style }) => {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  return (
    <View style={[styles.chart, style]}>
      {bars.map(({ label, value, isHighlighted }) => (
        <View key={label} accessible role="img" aria-label={`${label}: ${formatValue(value)}`} style={styles.column}>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                isHighlighted && styles.highlightedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) },
              ]}
            />
          </View>
          <BoundedText
            variant="caption"
            weight={isHighlighted ? "semibold" : "regular"}
            color={isHighlighted ? "brandText" : "textSecondary"}
            numberOfLines={1}
          >
            {label}
          </BoundedText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center", gap: spacing.sm },
  track: { width: "60%", height: MAX_BAR_HEIGHT, justifyContent: "flex-end" },
  bar: { borderRadius: radii.sm, backgroundColor: colors.accent, opacity: 0.45 },
  highlightedBar: { backgroundColor: colors.brand, opacity: 1 },
});

export default BarChart;
