import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { resolveMediaUrl } from "../../api/client";
import { colors, radii, shadows, spacing, typography } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { Text } from "../ui";
import { listTitleFacts } from "./describeTitle";
import Poster, { POSTER_ASPECT_RATIO } from "./Poster";

const POSTER_WIDTH_FRACTION = 0.34;

export const getBannerHeight = (windowWidth, isNarrow) =>
  (windowWidth * POSTER_WIDTH_FRACTION) / POSTER_ASPECT_RATIO +
  2 * spacing.lg +
  (isNarrow ? typography.title.lineHeight + spacing.md : 0);

/** A title's poster and facts, on a blurred copy of the poster. On a narrow screen the name takes the full width. */
const TitleBanner = ({ title, overline, children }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const name = (
    <Text variant="title" color="textInverse">
      {title.name}
    </Text>
  );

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
      {isNarrow && name}
      <View style={styles.row}>
        <Poster title={title} width={width * POSTER_WIDTH_FRACTION} style={shadows.dialog} />
        <View style={styles.texts}>
          {overline}
          {!isNarrow && name}
          <Text variant="caption" weight="medium" color="textInverse">
            {listTitleFacts(t, title).join(isNarrow ? "\n" : " · ")}
          </Text>
          {children}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    overflow: "hidden",
    backgroundColor: colors.dramasText,
  },
  // The opacity keeps white text readable on a white poster.
  backdrop: { position: "absolute", inset: -spacing.xxxl, opacity: 0.28 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});

export default TitleBanner;
