import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { CUSTOM_TIP } from "../../hooks/tracking/useTipInput";
import { formatRupiah } from "../../utils/money";
import { AmountField, Chip, Text } from "../ui";

/** `tip` is the result of useTipInput. */
const TipPicker = ({ tip, presets, driverName }) => {
  const { t } = useTranslation();
  const options = [
    ...presets.map((amount) => ({ value: amount, label: formatRupiah(amount) })),
    { value: CUSTOM_TIP, label: t("tracking.feedback.otherAmount") },
  ];

  return (
    <View style={styles.picker}>
      <View>
        <Text role="heading" variant="bodyStrong">
          {t("tracking.feedback.tipTitle")}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("tracking.feedback.tipHint", { driver: driverName })}
        </Text>
      </View>
      <View style={styles.options}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === tip.choice}
            onPress={() => tip.toggleChoice(value)}
            style={styles.option}
          />
        ))}
      </View>
      {tip.choice === CUSTOM_TIP && (
        <AmountField autoFocus label={t("tracking.feedback.tipAmount")} {...tip.fieldProps} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: "40%", paddingHorizontal: spacing.sm },
});

export default TipPicker;
