import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Icon, Text } from "../ui";
import BalanceCard from "./BalanceCard";
import FrozenNotice from "./FrozenNotice";

const AMOUNT_ICONS = { heldAmount: "time-outline", commissionDebt: "pie-chart-outline" };

const WalletSummary = ({ walletQuery }) => {
  const { t } = useTranslation();
  const wallet = walletQuery.data;

  return (
    <>
      <BalanceCard walletQuery={walletQuery} />
      <FrozenNotice walletQuery={walletQuery} />
      {Object.entries(AMOUNT_ICONS)
        .filter(([field]) => wallet?.[field] > 0)
        .map(([field, icon]) => (
          <View key={field} style={styles.amountLine}>
            <Icon name={icon} size={16} color="textSecondary" />
            <Text variant="label" weight="regular" color="textSecondary" style={styles.amountText}>
              {t(`wallet.${field}`, { amount: wallet[field] })}
            </Text>
          </View>
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  amountLine: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.xs },
  amountText: { flex: 1 },
});

export default WalletSummary;
