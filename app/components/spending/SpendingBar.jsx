import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";
import { SPENDING_SERVICES } from "./spendingServices";

/** Each of `services` fills its share of `total`. The amounts are given as text beside it. */
const SpendingBar = ({ services, total, height = 8 }) => (
  <View aria-hidden style={[styles.track, { height }]}>
    {services.map(({ service, amount }) => (
      <View
        key={service}
        style={[
          styles.segment,
          { width: `${(100 * amount) / (total || 1)}%`, backgroundColor: colors[SPENDING_SERVICES[service].color] },
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    gap: 2,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.fillStrong,
  },
  segment: { minWidth: 4, flexShrink: 1 },
});

export default SpendingBar;
