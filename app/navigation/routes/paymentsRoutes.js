import OwnQrScreen from "../../screens/payments/OwnQrScreen";
import PaymentReceiptScreen from "../../screens/payments/PaymentReceiptScreen";
import QrPayScreen from "../../screens/payments/QrPayScreen";
import TransferScreen from "../../screens/payments/TransferScreen";
import WithdrawalScreen from "../../screens/payments/WithdrawalScreen";

export default [
  { name: "Transfer", component: TransferScreen },
  { name: "QrPay", component: QrPayScreen },
  { name: "OwnQr", component: OwnQrScreen },
  { name: "Withdrawal", component: WithdrawalScreen },
  { name: "PaymentReceipt", component: PaymentReceiptScreen },
];
