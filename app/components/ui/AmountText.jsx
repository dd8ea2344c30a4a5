import { useWindowDimensions } from "react-native";

import Text from "./Text";

const NARROW_WIDTH = 360;

/** A large amount on one line. It shrinks to fit, because a wrapped or truncated amount would be misread. */
const AmountText = (textProps) => {
  const { width } = useWindowDimensions();

  return (
    <Text
      variant={width < NARROW_WIDTH ? "heading" : "display"}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    />
  );
};

export default AmountText;
