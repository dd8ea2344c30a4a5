import DriverModeScreen from "../../screens/driver/DriverModeScreen";
import DriverRegistrationScreen from "../../screens/driver/DriverRegistrationScreen";
import EarningsScreen from "../../screens/driver/EarningsScreen";

export default [
  { name: "DriverMode", component: DriverModeScreen, isDrawerItem: true },
  { name: "DriverRegistration", component: DriverRegistrationScreen },
  { name: "Earnings", component: EarningsScreen },
];
