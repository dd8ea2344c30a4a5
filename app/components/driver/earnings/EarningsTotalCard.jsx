import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../constants/theme";
import { formatRupiah } from "../../../utils/money";
import { AmountText, Button, Gradient, Text } from "../../ui";

const EarningsTotalCard = ({ title, totals }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Gradient style={styles.card}>
      <Text weight="bold" color="textInverse">
        {title}
      </Text>
      <AmountText color="textInverse">{formatRupiah(totals.total)}</AmountText>
      <View style={styles.footer}>
        <Text weight="bold" color="textInverse">
          {t("driver.earnings.jobCount", { count: totals.jobCount })}
        </Text>
        <Button
          variant="small"
          icon="cash-outline"
          title={t("driver.earnings.withdraw")}
          onPress={() => navigation.navigate("Withdrawal")}
        />
      </View>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.xl },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});

export default EarningsTotalCard;
