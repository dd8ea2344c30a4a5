import accountHandlers from "./account/socketHandlers";
import billsHandlers from "./bills/socketHandlers";
import chatHandlers from "./chat/socketHandlers";
import driverHandlers from "./driver/socketHandlers";
import helpHandlers from "./help/socketHandlers";
import ordersHandlers from "./orders/socketHandlers";
import paymentsHandlers from "./payments/socketHandlers";
import promosHandlers from "./promos/socketHandlers";
import walletHandlers from "./wallet/socketHandlers";

/** Each entry maps an event type to `(data, { queryClient }) => void`. */
export const SOCKET_HANDLERS = [
  accountHandlers,
  billsHandlers,
  chatHandlers,
  driverHandlers,
  helpHandlers,
  ordersHandlers,
  paymentsHandlers,
  promosHandlers,
  walletHandlers,
];
