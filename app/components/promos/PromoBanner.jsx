import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Gradient, Illustration, Text } from "../ui";
import { getPromoArtwork } from "./promoServices";

export const PROMO_BANNER_HEIGHT = 116;

const PromoBanner = ({ promo, style }) => {
  const { t } = useTranslation();
  const { gradient, illustration } = getPromoArtwork(promo);

  return (
    <Gradient name={gradient} style={[styles.banner, style]}>
      <View style={styles.circle} />
      <View style={styles.texts}>
        <Text variant="subtitle" weight="bold" color="textInverse" numberOfLines={3}>
          {promo.title}
        </Text>
        <Text variant="label" weight="regular" color="textInverse">
          {t("promos.upTo", { amount: promo.maxDiscount })}
        </Text>
        <View style={styles.code}>
          <Text variant="caption" weight="bold">
            {promo.code}
          </Text>
        </View>
      </View>
      <Illustration name={illustration} size={68} />
    </Gradient>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: PROMO_BANNER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.xl,
    overflow: "hidden",
  },
  circle: {
    position: "absolute",
    right: -spacing.xxxl,
    bottom: -spacing.xxxl,
    width: 150,
    height: 150,
    borderRadius: radii.full,
    backgroundColor: colors.translucent,
    opacity: 0.5,
  },
  texts: { flex: 1 },
  code: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
  },
});

export default PromoBanner;
