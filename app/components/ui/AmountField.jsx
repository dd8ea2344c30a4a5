import { StyleSheet, useWindowDimensions, View } from "react-native";

import { fonts, spacing } from "../../constants/theme";
import { formatAmountInput, formatRupiah, groupThousands, parseAmount } from "../../utils/money";
import Chip from "./Chip";
import TextField from "./TextField";

// "Rp1.000.000" fits in this width at a font scale of 1.
const MIN_PRESET_WIDTH = 100;

/** `value` is the text as displayed; read the amount from it with `parseAmount`. */
const AmountField = ({ value, onChangeText, presets = [], ...fieldProps }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.field}>
      <TextField
        prefix="Rp"
        placeholder="0"
        inputMode="numeric"
        maxLength={20}
        value={value}
        onChangeText={(text) => onChangeText(formatAmountInput(text, value))}
        inputStyle={styles.input}
        {...fieldProps}
      />
      {presets.length > 0 && (
        <View style={styles.presets}>
          {presets.map((amount) => (
            <Chip
              key={amount}
              label={formatRupiah(amount)}
              isSelected={parseAmount(value) === amount}
              onPress={() => onChangeText(groupThousands(amount))}
              style={[styles.preset, { flexBasis: MIN_PRESET_WIDTH * fontScale }]}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  input: { fontFamily: fonts.bold, fontSize: 24 },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

export default AmountField;
