import accountRoutes from "./accountRoutes";
import billsRoutes from "./billsRoutes";
import chatRoutes from "./chatRoutes";
import courierRoutes from "./courierRoutes";
import dramasRoutes from "./dramasRoutes";
import driverRoutes from "./driverRoutes";
import foodRoutes from "./foodRoutes";
import helpRoutes from "./helpRoutes";
import homeRoutes from "./homeRoutes";
import ordersRoutes from "./ordersRoutes";
import paymentsRoutes from "./paymentsRoutes";
import placesRoutes from "./placesRoutes";
import promosRoutes from "./promosRoutes";
import rideRoutes from "./rideRoutes";
import securityRoutes from "./securityRoutes";
import trackingRoutes from "./trackingRoutes";
import walletRoutes from "./walletRoutes";

// The first drawer route is the page that opens after sign-in.
const routes = [
  ...homeRoutes,
  ...accountRoutes,
  ...billsRoutes,
  ...chatRoutes,
  ...courierRoutes,
  ...dramasRoutes,
  ...driverRoutes,
  ...foodRoutes,
  ...helpRoutes,
  ...ordersRoutes,
  ...paymentsRoutes,
  ...placesRoutes,
  ...promosRoutes,
  ...rideRoutes,
  ...securityRoutes,
  ...trackingRoutes,
  ...walletRoutes,
];

export const drawerRoutes = routes.filter((route) => route.isDrawerItem);
export const stackRoutes = routes.filter((route) => !route.isDrawerItem);
