import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import CopyButton from "./CopyButton";
import Text from "./Text";

/** Displays `value` and copies `copyText`, which defaults to it. */
const CopyableCode = ({ label, value, copyText = value, copyTitle, style }) => (
  <View style={[styles.box, style]}>
    <Text variant="caption" color="textSecondary" align="center">
      {label}
    </Text>
    <Text selectable variant="title" align="center">
      {value}
    </Text>
    <CopyButton text={copyText} title={copyTitle} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
    borderRadius: radii.lg,
    backgroundColor: colors.brandSurface,
  },
  button: { alignSelf: "center", marginTop: spacing.xs },
});

export default CopyableCode;
