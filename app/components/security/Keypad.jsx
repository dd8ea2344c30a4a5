import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import { Icon, Text, Touchable } from "../ui";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const MAX_KEY_HEIGHT = 60;
const KEY_HEIGHT_RATIO = 0.072;

const Keypad = ({ isDisabled, onDigitPress, onDeletePress, onBiometricsPress }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const keyStyle = [styles.key, { height: Math.min(MAX_KEY_HEIGHT, height * KEY_HEIGHT_RATIO) }];

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      label={digit}
      isDisabled={isDisabled}
      onPress={() => onDigitPress(digit)}
      style={[keyStyle, styles.digitKey, isDisabled && styles.disabled]}
    >
      <Text variant="heading" weight="semibold" maxFontSizeMultiplier={1.2}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {onBiometricsPress ? (
          <Touchable label={t("security.biometrics.use")} onPress={onBiometricsPress} style={keyStyle}>
            <Icon name="finger-print" size={30} color="brand" />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit("0")}
        <Touchable
          label={t("security.pin.deleteDigit")}
          isDisabled={isDisabled}
          onPress={onDeletePress}
          style={[keyStyle, isDisabled && styles.disabled]}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  key: { flex: 1, minHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  digitKey: { borderRadius: radii.lg, backgroundColor: colors.fillStrong },
  disabled: { opacity: 0.4 },
});

export default Keypad;
