import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import Text from "./Text";

/** A button's `title` and `priceText` at opposite ends of one line, or centred on two lines when they do not fit. */
const PricedLabel = ({ title, priceText, ...textProps }) => {
  const [isStacked, setIsStacked] = useState(false);

  return (
    <View style={[styles.label, isStacked && styles.stackedLabel]}>
      <Text align="center" {...textProps}>
        {title}
      </Text>
      <Text onLayout={({ nativeEvent }) => setIsStacked(nativeEvent.layout.y > 0)} {...textProps}>
        {priceText}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
  stackedLabel: { justifyContent: "center" },
});

export default PricedLabel;
