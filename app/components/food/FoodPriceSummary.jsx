import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii } from "../../constants/theme";
import { formatDistance } from "../../utils/units";
import PriceBreakdown from "../checkout/PriceBreakdown";
import { Skeleton } from "../ui";

const SKELETON_HEIGHT = 148;

/** Shows the last quote `option`, faded while it is being replaced. */
const FoodPriceSummary = ({ option, isLoading }) => {
  const { t } = useTranslation();
  if (!option) return isLoading ? <Skeleton height={SKELETON_HEIGHT} radius={radii.xl} /> : null;

  const rows = [
    { label: t("food.checkout.subtotal"), amount: option.subtotal },
    { label: t("food.checkout.deliveryFee", { distance: formatDistance(option.distanceKm) }), amount: option.fare },
  ];

  return (
    <View aria-busy={isLoading} style={isLoading && styles.faded}>
      <PriceBreakdown rows={rows} option={option} />
    </View>
  );
};

const styles = StyleSheet.create({
  faded: { opacity: 0.5 },
});

export default FoodPriceSummary;
