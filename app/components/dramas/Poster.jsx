import { StyleSheet } from "react-native";

import { resolveMediaUrl } from "../../api/client";
import { radii } from "../../constants/theme";
import { RemoteImage } from "../ui";

export const POSTER_ASPECT_RATIO = 2 / 3;

const Poster = ({ title, width, style }) => (
  <RemoteImage
    uri={resolveMediaUrl(title.posterUrl)}
    illustration="clapperboard"
    tone="dramas"
    style={[styles.poster, { width, height: width / POSTER_ASPECT_RATIO }, style]}
  />
);

const styles = StyleSheet.create({
  poster: { borderRadius: radii.md },
});

export default Poster;
