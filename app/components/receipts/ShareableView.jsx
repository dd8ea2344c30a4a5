import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { Wordmark } from "../ui";

/** The part of a grouped Screen that ReceiptActions shares as an image. It spans the gutter, for a margin. */
const ShareableView = ({ ref, children }) => (
  <View ref={ref} collapsable={false} style={styles.frame}>
    {children}
    <View aria-hidden style={styles.signature}>
      <Wordmark size={18} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  frame: { marginHorizontal: -spacing.lg, paddingHorizontal: spacing.lg, backgroundColor: colors.pageGrouped },
  signature: { alignItems: "center", paddingVertical: spacing.sm },
});

export default ShareableView;
