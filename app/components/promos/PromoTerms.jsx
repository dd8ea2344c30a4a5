import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatDate } from "../../utils/dates";
import { Icon, Text } from "../ui";

const describeAvailability = ({ isSoldOut, remainingUses, perUserLimit }, t) => {
  if (remainingUses === 0) return { text: t("errors.promo_limit_reached"), color: "error" };
  if (isSoldOut) return { text: t("errors.promo_sold_out"), color: "error" };
  return { text: t("promos.terms.remainingUses", { remainingUses, count: perUserLimit }) };
};

const PromoTerms = ({ promo }) => {
  const { t } = useTranslation();
  const services = promo.services.map((service) => t(`promos.services.${service}`)).join(", ");
  const terms = [
    { icon: "pricetag-outline", text: t("promos.terms.discount", { percent: promo.discountPct, services }) },
    {
      icon: "receipt-outline",
      text: promo.minSpend ? t("promos.terms.minSpend", { amount: promo.minSpend }) : t("promos.terms.noMinSpend"),
    },
    { icon: "calendar-outline", text: t("promos.terms.validDate", { date: formatDate(promo.validDate) }) },
    { icon: "repeat-outline", ...describeAvailability(promo, t) },
  ];

  return (
    <View style={styles.terms}>
      {terms.map(({ icon, text, color }) => (
        <View key={icon} style={styles.term}>
          <Icon name={icon} size={18} color={color ?? "textSecondary"} />
          <Text variant="label" weight="regular" color={color} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  terms: { gap: spacing.sm },
  term: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});

export default PromoTerms;
