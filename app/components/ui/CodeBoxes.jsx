import { StyleSheet, TextInput, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import FieldMessage from "./FieldMessage";
import Text from "./Text";

/** One transparent input lies over the boxes, so that paste, autofill and screen readers see a single field. */
const CodeBoxes = ({ label, value, onChangeText, onComplete, length = 6, error, ...inputProps }) => {
  const handleChangeText = (text) => {
    const digits = text.replace(/\D/g, "").slice(0, length);
    onChangeText(digits);
    if (digits.length === length && digits !== value) onComplete?.(digits);
  };

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filledBox,
                index === value.length && styles.currentBox,
                error && styles.invalidBox,
              ]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} align="center" />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  boxes: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: 52,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  filledBox: { borderColor: colors.brand, backgroundColor: colors.brandSurface },
  currentBox: { borderWidth: 2, borderColor: colors.brand, backgroundColor: colors.page },
  invalidBox: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: colors.transparent },
});

export default CodeBoxes;
