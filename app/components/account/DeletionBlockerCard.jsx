import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { navigateToDrawer } from "../../navigation/navigationRef";
import { Button, Card, ListRow } from "../ui";

const ICONS_BY_TYPE = {
  balance: "wallet",
  commission_debt: "pie-chart",
  active_order: "receipt",
  active_job: "speedometer",
  pending_topup: "add-circle",
  pending_bill: "flash",
  pending_withdrawal: "business",
};

/** Returns the functions that open a screen for resolving `blocker`, by the key of their button's title. */
const getActions = ({ type, amount, refId }, { navigate }) =>
  ({
    balance: { withdraw: () => navigate("Withdrawal"), transfer: () => navigate("Transfer") },
    commission_debt: { topUp: () => navigate("TopUp", { amount }) },
    active_order: { viewOrder: () => navigate("Tracking", { orderId: refId }) },
    active_job: { openDriverMode: () => navigateToDrawer("DriverMode") },
    pending_topup: { viewStatus: () => navigate("TopUpStatus", { topupId: refId }) },
    pending_bill: { viewStatus: () => navigate("BillReceipt", { paymentId: refId }) },
    pending_withdrawal: { viewStatus: () => navigate("PaymentReceipt", { transactionId: refId }) },
  })[type];

const DeletionBlockerCard = ({ blocker }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, amount } = blocker;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={ICONS_BY_TYPE[type]}
        tone="pending"
        title={t(`account.deletion.blockers.${type}.title`, { amount })}
        subtitle={t(`account.deletion.blockers.${type}.hint`)}
      />
      <View style={styles.actions}>
        {Object.entries(getActions(blocker, navigation)).map(([key, openScreen]) => (
          <Button
            key={key}
            variant="small"
            title={t(`account.deletion.actions.${key}`)}
            onPress={openScreen}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});

export default DeletionBlockerCard;
