import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { AmountText, Card, IconBox, ListRow, Text } from "../ui";
import SpendingBar from "./SpendingBar";
import { SPENDING_SERVICES } from "./spendingServices";

const ServiceRow = ({ spending, total }) => {
  const { t } = useTranslation();
  const { service, amount, paymentCount } = spending;
  const { icon, tone } = SPENDING_SERVICES[service];

  return (
    <View accessible style={styles.row}>
      <IconBox icon={icon} tone={tone} />
      <View style={styles.rowBody}>
        <View style={styles.rowHeading}>
          <Text variant="bodyStrong">{t(`spending.services.${service}`)}</Text>
          <Text variant="bodyStrong">{formatRupiah(amount)}</Text>
        </View>
        <SpendingBar services={[spending]} total={total} height={6} />
        <Text variant="caption" color="textSecondary">
          {t("spending.paymentCount", { count: paymentCount })}
        </Text>
      </View>
    </View>
  );
};

const SpendingBreakdown = ({ summary: { total, promoSavings, services } }) => {
  const { t } = useTranslation();

  return (
    <>
      <Card variant="plain" style={styles.totalCard}>
        <Text variant="label" color="textSecondary">
          {t("spending.total")}
        </Text>
        <AmountText>{formatRupiah(total)}</AmountText>
        <SpendingBar services={services} total={total} height={14} />
        {promoSavings > 0 && (
          <ListRow
            illustration="ticket"
            tone="success"
            title={t("spending.saved", { amount: promoSavings })}
            titleColor="success"
            style={styles.savings}
          />
        )}
      </Card>
      <Card variant="plain" style={styles.servicesCard}>
        {services.map((spending) => (
          <ServiceRow key={spending.service} spending={spending} total={total} />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t("spending.definition")}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  totalCard: { gap: spacing.sm },
  savings: { paddingTop: spacing.sm, paddingBottom: 0 },
  servicesCard: { gap: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowBody: { flex: 1, gap: spacing.xs },
  rowHeading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
});

export default SpendingBreakdown;
