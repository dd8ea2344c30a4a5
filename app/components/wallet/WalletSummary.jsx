import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useActiveOrders } from "../../hooks/orders/useOrderLists";
import { Icon, Notice, Text } from "../ui";
import BalanceCard from "./BalanceCard";
import FrozenNotice from "./FrozenNotice";

const AmountLine = ({ icon, text }) => (
  <View style={styles.amountLine}>
    <Icon name={icon} size={16} color="textSecondary" />
    <Text variant="label" weight="regular" color="textSecondary" style={styles.amountText}>
      {text}
    </Text>
  </View>
);

/** Names the orders only when they account for the whole `amount`, because a withdrawal also holds money. */
const HeldAmountLine = ({ amount }) => {
  const { t } = useTranslation();
  const { data: activeOrders = [] } = useActiveOrders();
  const heldOrders = activeOrders.filter(({ paymentMethod, total }) => paymentMethod === "wallet" && total > 0);
  const isHeldForOrders = heldOrders.reduce((sum, { total }) => sum + total, 0) === amount;
  const text = isHeldForOrders
    ? t("wallet.heldForOrders", { amount, count: heldOrders.length })
    : t("wallet.heldAmount", { amount });

  return <AmountLine icon="time-outline" text={text} />;
};

const WalletSummary = ({ walletQuery }) => {
  const { t } = useTranslation();
  const { heldAmount, commissionDebt, payoutsBlockedForSeconds } = walletQuery.data ?? {};

  return (
    <>
      <BalanceCard walletQuery={walletQuery} />
      <FrozenNotice walletQuery={walletQuery} />
      {payoutsBlockedForSeconds > 0 && (
        <Notice
          tone="warning"
          icon="time"
          message={t("wallet.payoutsBlocked", { remainingSeconds: payoutsBlockedForSeconds })}
        />
      )}
      {heldAmount > 0 && <HeldAmountLine amount={heldAmount} />}
      {commissionDebt > 0 && (
        <AmountLine icon="pie-chart-outline" text={t("wallet.commissionDebt", { amount: commissionDebt })} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  amountLine: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.xs },
  amountText: { flex: 1 },
});

export default WalletSummary;
