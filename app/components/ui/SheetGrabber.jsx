import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";

const GRABBER_WIDTH = 40;

/** The bar at the top of a draggable sheet. */
const SheetGrabber = () => (
  <View style={styles.row}>
    <View style={styles.bar} />
  </View>
);

const styles = StyleSheet.create({
  row: { position: "absolute", top: spacing.sm, left: 0, right: 0, alignItems: "center" },
  bar: { width: GRABBER_WIDTH, height: 4, borderRadius: radii.full, backgroundColor: colors.handle },
});

export default SheetGrabber;
