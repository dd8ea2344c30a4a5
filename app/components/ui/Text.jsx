import { Text as NativeText } from "react-native";

import { colors, fonts, MAX_FONT_SCALE, typography } from "../../constants/theme";

const Text = ({ variant = "body", color = "text", weight, align, style, ...textProps }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      typography[variant],
      { color: colors[color], textAlign: align, includeFontPadding: false },
      weight && { fontFamily: fonts[weight] },
      style,
    ]}
    {...textProps}
  />
);

export default Text;
