import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { resolveMediaUrl } from "../../api/client";
import { colors, radii, shadows, spacing } from "../../constants/theme";
import { Text } from "../ui";
import { describeTitleFacts } from "./describeTitle";
import Poster, { POSTER_ASPECT_RATIO } from "./Poster";

const POSTER_WIDTH_FRACTION = 0.34;
const MIN_LARGE_TITLE_WIDTH = 360;

export const getBannerHeight = (windowWidth) =>
  (windowWidth * POSTER_WIDTH_FRACTION) / POSTER_ASPECT_RATIO + 2 * spacing.lg;

/** A title's poster and facts, on a blurred copy of the poster. */
const TitleBanner = ({ title, overline, children }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.banner}>
      <Image
        source={resolveMediaUrl(title.posterUrl)}
        accessible={false}
        accessibilityLabel=""
        loading="eager"
        blurRadius={40}
        contentPosition="top"
        style={styles.backdrop}
      />
      <Poster title={title} width={width * POSTER_WIDTH_FRACTION} style={shadows.dialog} />
      <View style={styles.texts}>
        {overline}
        <Text variant={width < MIN_LARGE_TITLE_WIDTH ? "bodyStrong" : "title"} color="textInverse">
          {title.name}
        </Text>
        <Text variant="caption" weight="medium" color="textInverse">
          {describeTitleFacts(t, title)}
        </Text>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.xl,
    overflow: "hidden",
    backgroundColor: colors.dramasText,
  },
  // The opacity keeps white text readable on a white poster.
  backdrop: { position: "absolute", inset: -spacing.xxxl, opacity: 0.28 },
  texts: { flex: 1, gap: spacing.xs },
});

export default TitleBanner;
