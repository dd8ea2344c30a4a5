import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useEarnings } from "../../hooks/driver/useEarnings";
import { formatRupiah } from "../../utils/money";
import { Card, ListRow } from "../ui";

const TodayEarningsCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useEarnings().data?.today;

  return (
    <Card variant="filled" style={styles.card}>
      <ListRow
        illustration="moneyBag"
        tone="success"
        title={today ? formatRupiah(today.total) : t("driver.earnings.title")}
        subtitle={[
          t("driver.earnings.periods.today"),
          today && t("driver.earnings.jobCount", { count: today.jobCount }),
        ]
          .filter(Boolean)
          .join(" · ")}
        onPress={() => navigation.navigate("Earnings")}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

export default TodayEarningsCard;
