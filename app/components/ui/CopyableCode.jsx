import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { NO_BREAK_SPACE } from "../../utils/customerNumbers";
import CopyButton from "./CopyButton";
import Text from "./Text";

const MAX_LINE_LENGTH = 18;

/** Leaves only the middle space of `code` breakable, so that a wrapped code has lines of similar length. */
const joinHalves = (code) => {
  const groups = code.split(" ");
  const middleIndex = Math.ceil(groups.length / 2);
  return [groups.slice(0, middleIndex), groups.slice(middleIndex)]
    .map((half) => half.join(NO_BREAK_SPACE))
    .join(" ")
    .trim();
};

/** Displays `value` and copies `copyText`, which defaults to it. */
const CopyableCode = ({ label, value, copyText = value, copyTitle }) => (
  <View style={styles.box}>
    <Text variant="caption" color="textSecondary" align="center">
      {label}
    </Text>
    <Text
      selectable
      variant="title"
      align="center"
      numberOfLines={Math.ceil(value.length / MAX_LINE_LENGTH)}
      adjustsFontSizeToFit
    >
      {joinHalves(value)}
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
