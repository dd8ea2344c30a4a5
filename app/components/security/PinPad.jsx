import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { triggerHaptic } from "../../utils/haptics";
import { FieldMessage } from "../ui";
import Keypad from "./Keypad";

const PIN_LENGTH = 6;

/** The dots and the keypad. The sixth digit calls `onComplete(pin)`, and the digits are cleared when that settles. */
const PinPad = ({ error, hint, isPending = false, isDisabled = false, onComplete, onBiometricsPress }) => {
  const { t } = useTranslation();
  const [digits, setDigits] = useState("");
  const isBusy = isPending || digits.length === PIN_LENGTH;
  const visibleError = digits === "" && !isBusy ? error : null;

  const submitPin = async (pin) => {
    await onComplete(pin);
    setDigits("");
  };

  const handleDigitPress = (digit) => {
    const pin = digits + digit;
    triggerHaptic("selection");
    setDigits(pin);
    if (pin.length === PIN_LENGTH) submitPin(pin);
  };

  return (
    <View style={styles.pad}>
      <View style={styles.status}>
        {isBusy ? (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} style={styles.dots} />
        ) : (
          <View
            accessible
            role="status"
            aria-live="polite"
            aria-label={t("security.pin.progress", { digitCount: digits.length })}
            style={styles.dots}
          >
            {Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View
                key={index}
                style={[styles.dot, index < digits.length && styles.filledDot, visibleError && styles.invalidDot]}
              />
            ))}
          </View>
        )}
        <FieldMessage error={visibleError} hint={hint} align="center" />
      </View>
      <Keypad
        isDisabled={isDisabled || isBusy}
        onDigitPress={handleDigitPress}
        onDeletePress={() => setDigits(digits.slice(0, -1))}
        onBiometricsPress={isBusy ? undefined : onBiometricsPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: "space-between", gap: spacing.xs },
  // Two lines of text fit at a font scale of 1.3, so that the keys stay in position when an error appears.
  status: { minHeight: 84, gap: spacing.xs },
  dots: { height: 32, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.lg },
  dot: { width: 16, height: 16, borderWidth: 1.5, borderColor: colors.inputBorder, borderRadius: radii.full },
  filledDot: { borderColor: colors.brand, backgroundColor: colors.brand },
  invalidDot: { borderColor: colors.error },
});

export default PinPad;
