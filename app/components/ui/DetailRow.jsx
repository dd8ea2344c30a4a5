import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import Text from "./Text";

const ROW_PADDING = 6;

const DetailRow = ({ label, value, valueColor, isStrong = false }) => {
  const [isStacked, setIsStacked] = useState(false);

  return (
    <View accessible style={styles.row}>
      <Text variant={isStrong ? "subtitle" : "body"} color={isStrong ? "text" : "textSecondary"}>
        {label}
      </Text>
      <Text
        variant={isStrong ? "subtitle" : "body"}
        weight={isStrong ? "bold" : "medium"}
        color={valueColor}
        align={isStacked ? "left" : "right"}
        onLayout={({ nativeEvent }) => setIsStacked(nativeEvent.layout.y > 2 * ROW_PADDING)}
      >
        {value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves below it, so that an amount never breaks between digits.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingVertical: ROW_PADDING,
  },
});

export default DetailRow;
