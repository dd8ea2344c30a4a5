import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useTodayPromos } from "../../hooks/promos/useTodayPromos";
import { ModalSheet, SectionHeader, Skeleton, Touchable } from "../ui";
import PromoActions from "./PromoActions";
import PromoBanner, { PROMO_BANNER_HEIGHT } from "./PromoBanner";
import { isPromoUsable } from "./promoServices";
import PromoTerms from "./PromoTerms";

const NEXT_BANNER_VISIBLE_WIDTH = 76;

/** Shows the promos that the user can still use today, and nothing when there are none or they cannot be loaded. */
const PromoCarousel = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isError } = useTodayPromos();
  const [openPromoId, setOpenPromoId] = useState(null);
  const bannerWidth = useWindowDimensions().width - NEXT_BANNER_VISIBLE_WIDTH;
  const promos = data?.items.filter(isPromoUsable);
  const openPromo = promos?.find((promo) => promo.id === openPromoId);
  if (promos ? promos.length === 0 : isError) return null;

  const handleUse = (route, params) => {
    setOpenPromoId(null);
    navigation.navigate(route, params);
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t("promos.today")}
        actionTitle={t("common.seeAll")}
        onActionPress={() => navigation.navigate("Promos")}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={bannerWidth + spacing.md}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.banners}
      >
        {promos?.map((promo) => (
          <Touchable key={promo.id} onPress={() => setOpenPromoId(promo.id)} style={{ width: bannerWidth }}>
            <PromoBanner promo={promo} maxTitleLines={3} style={styles.banner} />
          </Touchable>
        ))}
        {!promos && <Skeleton width={bannerWidth} height={PROMO_BANNER_HEIGHT} radius={radii.xl} />}
      </ScrollView>
      {openPromo && (
        <ModalSheet isVisible title={t("promos.details")} onClose={() => setOpenPromoId(null)} style={styles.sheet}>
          <PromoBanner promo={openPromo} />
          <PromoTerms promo={openPromo} />
          <PromoActions isProminent promo={openPromo} onUse={handleUse} />
        </ModalSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  carousel: { marginHorizontal: -spacing.lg },
  banners: { gap: spacing.md, paddingHorizontal: spacing.lg },
  banner: { flexGrow: 1 },
  sheet: { gap: spacing.lg },
});

export default PromoCarousel;
