import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import IconBox from "./IconBox";
import Text from "./Text";
import Touchable from "./Touchable";

// An amount or status that would leave less width than this for the text beside it moves to the next line.
const MIN_TEXT_WIDTH = 104;

/** An entry in a payment history. `isVoid` strikes the amount through. */
const AmountRow = ({
  icon,
  tone,
  title,
  subtitle,
  amountText,
  amountColor,
  isVoid = false,
  statusText,
  statusColor,
  onPress,
}) => (
  <Touchable
    label={[title, subtitle, amountText, statusText].filter(Boolean).join(", ")}
    onPress={onPress}
    style={styles.row}
  >
    <IconBox icon={icon} tone={tone} />
    <View style={styles.lines}>
      <View style={styles.line}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.text}>
          {title}
        </Text>
        <Text variant="bodyStrong" color={amountColor} style={isVoid && styles.voidAmount}>
          {amountText}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
          {subtitle}
        </Text>
        {statusText ? (
          <Text variant="caption" color={statusColor}>
            {statusText}
          </Text>
        ) : null}
      </View>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.fillStrong,
  },
  lines: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  voidAmount: { textDecorationLine: "line-through" },
});

export default AmountRow;
