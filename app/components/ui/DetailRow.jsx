import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import Text from "./Text";

const DetailRow = ({ label, value, valueColor, isStrong = false, style }) => (
  <View accessible style={[styles.row, style]}>
    <Text variant={isStrong ? "subtitle" : "body"} color={isStrong ? "text" : "textSecondary"} style={styles.label}>
      {label}
    </Text>
    <Text
      variant={isStrong ? "subtitle" : "body"}
      weight={isStrong ? "bold" : "medium"}
      color={valueColor}
      align="right"
      style={styles.value}
    >
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: 6 },
  label: { maxWidth: "55%" },
  value: { flex: 1, minWidth: 0 },
});

export default DetailRow;
