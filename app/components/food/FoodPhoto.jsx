import { StyleSheet } from "react-native";

import { resolveMediaUrl } from "../../api/client";
import { RemoteImage } from "../ui";

/** `isDimmed` marks a closed restaurant or a sold-out dish. */
const FoodPhoto = ({ path, isDimmed = false, style, ...imageProps }) => (
  <RemoteImage uri={resolveMediaUrl(path)} style={[isDimmed && styles.dimmed, style]} {...imageProps} />
);

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55, filter: "grayscale(1)" },
});

export default FoodPhoto;
