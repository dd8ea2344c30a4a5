import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { BoundedText, Card, Icon, Skeleton } from "../ui";
import SpendingBar from "./SpendingBar";

const getCaption = (t, summary) => {
  if (!summary) return t("spending.open");
  if (summary.promoSavings > 0) return t("spending.saved", { amount: summary.promoSavings });
  if (summary.services.length === 0) return t("spending.none");
  return summary.services.map(({ service }) => t(`spending.services.${service}`)).join(" · ");
};

/** The current month's spending summary. It has the same height in every state, so the history below it never moves. */
const SpendingCard = ({ spendingQuery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = spendingQuery.data;

  return (
    <Card onPress={() => navigation.navigate("Spending")} style={styles.card}>
      <View style={styles.heading}>
        <BoundedText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {t("spending.thisMonth")}
        </BoundedText>
        {spendingQuery.isPending && <Skeleton width={72} height={14} />}
        {summary?.total > 0 && <BoundedText variant="bodyStrong">{formatRupiah(summary.total)}</BoundedText>}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <SpendingBar services={summary?.services ?? []} total={summary?.total} />
      <BoundedText variant="caption" color={summary?.promoSavings ? "success" : "textSecondary"} numberOfLines={1}>
        {getCaption(t, summary)}
      </BoundedText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
});

export default SpendingCard;
