import BillFormScreen from "../../screens/bills/BillFormScreen";
import BillReceiptScreen from "../../screens/bills/BillReceiptScreen";
import BillsScreen from "../../screens/bills/BillsScreen";

export default [
  { name: "Bills", component: BillsScreen },
  { name: "BillForm", component: BillFormScreen },
  { name: "BillReceipt", component: BillReceiptScreen },
];
