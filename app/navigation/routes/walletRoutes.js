import SpendingScreen from "../../screens/wallet/SpendingScreen";
import TopUpScreen from "../../screens/wallet/TopUpScreen";
import TopUpStatusScreen from "../../screens/wallet/TopUpStatusScreen";
import WalletScreen from "../../screens/wallet/WalletScreen";

export default [
  { name: "Wallet", component: WalletScreen, isDrawerItem: true },
  { name: "Spending", component: SpendingScreen },
  { name: "TopUp", component: TopUpScreen },
  { name: "TopUpStatus", component: TopUpStatusScreen },
];
