import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "../../constants/theme";
import Text from "./Text";

// The window width at which such text just fits at a font scale of 1.
const BASE_WIDTH = 300;

/** Text in a fixed share of the window's width. It follows the font scale only as far as that width allows. */
const BoundedText = (textProps) => {
  const { width } = useWindowDimensions();
  const maxFontScale = Math.min(Math.max(width / BASE_WIDTH, 1), MAX_FONT_SCALE);

  return <Text maxFontSizeMultiplier={maxFontScale} {...textProps} />;
};

export default BoundedText;
