import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing, typography } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { Card, Icon, Skeleton, Text } from "../ui";
import SpendingBar from "./SpendingBar";

const SpendingTotal = ({ spendingQuery: { data: summary, isPending } }) => {
  const { t } = useTranslation();

  if (isPending) return <Skeleton width={112} height={18} />;
  if (!summary) return <Text variant="label">{t("spending.open")}</Text>;
  return (
    <>
      <Text variant="title">{formatRupiah(summary.total)}</Text>
      {summary.promoSavings > 0 && (
        <Text variant="caption" color="success">
          {t("spending.saved", { amount: summary.promoSavings })}
        </Text>
      )}
    </>
  );
};

/** The current month's spending summary. */
const SpendingCard = ({ spendingQuery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = spendingQuery.data;
  // The skeleton takes the height of the amount, so that the history below does not move when it loads.
  const amountHeight = typography.title.lineHeight * useWindowDimensions().fontScale;

  return (
    <Card onPress={() => navigation.navigate("Spending")} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" color="textSecondary" style={styles.title}>
          {t("spending.thisMonth")}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <View style={[styles.total, { minHeight: amountHeight }]}>
        <SpendingTotal spendingQuery={spendingQuery} />
      </View>
      <SpendingBar services={summary?.services ?? []} total={summary?.total} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
});

export default SpendingCard;
