import { StyleSheet, TextInput } from "react-native";

import { colors, fonts, MAX_FONT_SCALE, spacing } from "../../constants/theme";

/** A TextInput in the app's type, without a frame. */
const Input = ({ style, ...inputProps }) => (
  <TextInput
    placeholderTextColor={colors.textSecondary}
    cursorColor={colors.brand}
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[styles.input, style]}
    {...inputProps}
  />
);

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
    includeFontPadding: false,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

export default Input;
