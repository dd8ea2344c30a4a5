import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { BoundedText, IconBox, Text } from "../ui";

const MAX_ARTWORK_SIZE = 320;
// The header, the texts at a large font scale and the footer.
const RESERVED_HEIGHT = 410;
const TILE_RADIUS_RATIO = 0.09;
const TILE_LAYOUTS = [
  { scale: 0.42, position: { top: "6%", left: "4%", transform: [{ rotate: "-8deg" }] } },
  { scale: 0.36, position: { top: "22%", right: "0%", transform: [{ rotate: "9deg" }] } },
  { scale: 0.39, position: { bottom: "2%", left: "24%", transform: [{ rotate: "-3deg" }] } },
];

const WelcomePage = ({ page, isCurrent }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, width * 0.8, height * 0.36, height - RESERVED_HEIGHT);

  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.artwork, { width: artworkSize, height: artworkSize }]}>
          {page.tiles.map((tile, index) => (
            <IconBox
              key={tile.illustration}
              {...tile}
              size={artworkSize * TILE_LAYOUTS[index].scale}
              style={[styles.tile, TILE_LAYOUTS[index].position, { borderRadius: artworkSize * TILE_RADIUS_RATIO }]}
            />
          ))}
        </View>
        <BoundedText role="heading" variant="heading" align="center">
          {t(`auth.welcome.${page.name}.title`)}
        </BoundedText>
        <Text color="textSecondary" align="center">
          {t(`auth.welcome.${page.name}.message`)}
        </Text>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  artwork: { marginBottom: spacing.xl, borderRadius: radii.full, backgroundColor: colors.brandSurface },
  tile: { position: "absolute", borderWidth: 4, borderColor: colors.page },
});

export default WelcomePage;
