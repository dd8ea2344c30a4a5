import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../constants/theme";
import { formatDecimal } from "../../../utils/units";
import { Badge } from "../../ui";

const OfferBadges = ({ offer: { kind, paymentMethod, parcelSize, weightKg, itemCount } }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Badge tone="brand" label={t(`driver.services.${kind}`)} />
      <Badge
        tone={paymentMethod === "cash" ? "success" : "neutral"}
        label={t(`driver.paymentMethods.${paymentMethod}`)}
      />
      {kind === "courier" && <Badge label={`${parcelSize} · ${formatDecimal(weightKg)} kg`} />}
      {kind === "food" && <Badge label={t("driver.offer.itemCount", { count: itemCount })} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginBottom: spacing.xs },
});

export default OfferBadges;
