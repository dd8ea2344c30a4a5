import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Gradient, Illustration, Text } from "../ui";
import { getPromoArtwork } from "./promoServices";

export const PROMO_BANNER_HEIGHT = 116;
const ILLUSTRATION_SIZE = 68;

const PromoBanner = ({ promo, maxTitleLines, style }) => {
  const { t } = useTranslation();
  const { gradient, illustration } = getPromoArtwork(promo);

  return (
    <Gradient name={gradient} style={[styles.banner, style]}>
      <View style={styles.circle} />
      <Illustration name={illustration} size={ILLUSTRATION_SIZE} style={styles.illustration} />
      <View style={styles.texts}>
        <Text variant="subtitle" weight="bold" color="textInverse" numberOfLines={maxTitleLines}>
          {promo.title}
        </Text>
        <Text variant="label" weight="regular" color="textInverse">
          {t("promos.upTo", { amount: promo.maxDiscount })}
        </Text>
      </View>
      <View style={styles.code}>
        <Text variant="caption" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
          {promo.code}
        </Text>
      </View>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: PROMO_BANNER_HEIGHT,
    justifyContent: "space-between",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    overflow: "hidden",
  },
  circle: {
    position: "absolute",
    right: -spacing.xxxl,
    top: 0,
    width: 150,
    height: 150,
    borderRadius: radii.full,
    backgroundColor: colors.translucent,
    opacity: 0.5,
  },
  illustration: { position: "absolute", top: spacing.xxl, right: spacing.lg },
  texts: { marginRight: ILLUSTRATION_SIZE + spacing.sm },
  code: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
  },
});

export default PromoBanner;
