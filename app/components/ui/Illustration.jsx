import { Image } from "expo-image";

import { ILLUSTRATIONS } from "../../constants/illustrations";

const Illustration = ({ name, size = 64, style }) => (
  <Image
    aria-hidden
    accessibilityLabel=""
    source={ILLUSTRATIONS[name]}
    contentFit="contain"
    loading="eager"
    style={[{ width: size, height: size }, style]}
  />
);

export default Illustration;
