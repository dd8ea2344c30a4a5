import accountHandlers from "./account/socketHandlers";
import billsHandlers from "./bills/socketHandlers";
import chatHandlers from "./chat/socketHandlers";
import courierHandlers from "./courier/socketHandlers";
import dramasHandlers from "./dramas/socketHandlers";
import driverHandlers from "./driver/socketHandlers";
import foodHandlers from "./food/socketHandlers";
import helpHandlers from "./help/socketHandlers";
import notificationsHandlers from "./notifications/socketHandlers";
import ordersHandlers from "./orders/socketHandlers";
import paymentsHandlers from "./payments/socketHandlers";
import placesHandlers from "./places/socketHandlers";
import promosHandlers from "./promos/socketHandlers";
import rideHandlers from "./ride/socketHandlers";
import safetyHandlers from "./safety/socketHandlers";
import securityHandlers from "./security/socketHandlers";
import trackingHandlers from "./tracking/socketHandlers";
import walletHandlers from "./wallet/socketHandlers";

/** Each entry maps an event type to `(data, { queryClient, services }) => void`. */
export const SOCKET_HANDLERS = [
  accountHandlers,
  billsHandlers,
  chatHandlers,
  courierHandlers,
  dramasHandlers,
  driverHandlers,
  foodHandlers,
  helpHandlers,
  notificationsHandlers,
  ordersHandlers,
  paymentsHandlers,
  placesHandlers,
  promosHandlers,
  rideHandlers,
  safetyHandlers,
  securityHandlers,
  trackingHandlers,
  walletHandlers,
];
