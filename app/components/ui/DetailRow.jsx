import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import Text from "./Text";

const DetailRow = ({ label, value, valueColor, isStrong = false, style }) => (
  <View accessible style={[styles.row, style]}>
    <Text variant={isStrong ? "subtitle" : "body"} color={isStrong ? "text" : "textSecondary"}>
      {label}
    </Text>
    <Text variant={isStrong ? "subtitle" : "body"} weight={isStrong ? "bold" : "medium"} color={valueColor}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves below it, so that an amount never breaks between digits.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingVertical: 6,
  },
});

export default DetailRow;
