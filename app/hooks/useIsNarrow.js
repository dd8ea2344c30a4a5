import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True when a line holds less text than on a 360 dp phone, because the window is narrow or the font scale is large. */
export const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
