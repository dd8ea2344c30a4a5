import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../ui";

const ORDER_SOURCES = ["ride", "food", "courier"];
const RECEIPT_SOURCES = ["transfer", "qr_payment", "withdrawal"];

/** Returns the screen that shows what `transaction` refers to, or null if there is none. */
const getSourceLink = ({ id, type, status, source, isCredit, refId }) => {
  const isDriverTransaction = type === "earning" || type === "commission" || (type === "tip" && isCredit);
  if (isDriverTransaction) return { titleKey: "openEarnings", routeName: "Earnings" };
  if (source === "bill") return { titleKey: "openReceipt", routeName: "BillReceipt", params: { paymentId: refId } };
  if (source === "topup") {
    const titleKey = status === "pending" ? "openInstructions" : "openReceipt";
    return { titleKey, routeName: "TopUpStatus", params: { topupId: refId } };
  }
  if (RECEIPT_SOURCES.includes(source) && type !== "refund") {
    return { titleKey: "openReceipt", routeName: "PaymentReceipt", params: { transactionId: id } };
  }
  if (!ORDER_SOURCES.includes(source)) return null;
  return {
    titleKey: "openOrder",
    routeName: status === "pending" ? "Tracking" : "OrderDetail",
    params: { orderId: refId },
  };
};

const TransactionActions = ({ transaction, onNavigate }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = getSourceLink(transaction);

  const openScreen = (routeName, params) => {
    onNavigate();
    navigation.navigate(routeName, params);
  };

  return (
    <>
      {link && (
        <Button title={t(`wallet.detail.${link.titleKey}`)} onPress={() => openScreen(link.routeName, link.params)} />
      )}
      <Button
        variant="link"
        icon="help-circle-outline"
        title={t("wallet.detail.reportProblem")}
        onPress={() => openScreen("ReportProblem", { transactionId: transaction.id })}
      />
    </>
  );
};

export default TransactionActions;
