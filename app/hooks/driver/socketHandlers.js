import { AccessibilityInfo } from "react-native";

import i18n from "../../locales";
import { findCurrentRoute, navigateToDrawer } from "../../navigation/navigationRef";
import { showToast } from "../../stores/toastStore";
import { triggerHaptic } from "../../utils/haptics";
import {
  applyJobUpdate,
  closeOffer,
  DRIVER_KEY,
  EARNINGS_KEY,
  endJob,
  getActiveJob,
  openOffer,
  refetchDriver,
} from "./driverCache";

/** Names a change to the job that the driver did not make, if there is one. */
const findJobEvent = (previousOrder, order) => {
  if (order.status === "cancelled") return order.cancelCause === "no_show" ? undefined : "cancelled";
  if (order.isDropoffChanged && !previousOrder.isDropoffChanged) return "dropoffChanged";
  if (order.restaurantStatus === "ready" && previousOrder.restaurantStatus !== "ready") return "foodReady";
  return undefined;
};

const handleOrderStatus = (data, { queryClient }) => {
  if (data.role !== "driver") return;
  const previousOrder = getActiveJob(queryClient);
  const order = applyJobUpdate(queryClient, data);
  const eventName = previousOrder?.id === order.id && findJobEvent(previousOrder, order);
  if (!eventName) return;

  const tone = eventName === "foodReady" ? "success" : "warning";
  const message = i18n.t(`driver.events.${eventName}`, { dropoff: order.dropoff.text });
  triggerHaptic(tone);
  // Driver mode shows a cancellation in a card of its own.
  if (eventName === "cancelled" && findCurrentRoute()?.name === "DriverMode") {
    AccessibilityInfo.announceForAccessibility(message);
  } else {
    showToast({ tone, message, onPress: () => navigateToDrawer("DriverMode") });
  }
};

// A tip changes the earnings, and any credit repays commission debt.
const handleWalletUpdate = (data, { queryClient }) => {
  queryClient.invalidateQueries({ queryKey: EARNINGS_KEY });
  if (queryClient.getQueryData(DRIVER_KEY)?.commissionDebt > 0) refetchDriver(queryClient);
};

export default {
  "driver:update": (data, { queryClient }) => refetchDriver(queryClient),
  "order:offer": (offer, { queryClient }) => openOffer(queryClient, offer),
  "order:offer_closed": ({ id }, { queryClient }) => closeOffer(queryClient, id),
  "order:status": handleOrderStatus,
  "order:unassigned": ({ orderId }, { queryClient }) => endJob(queryClient, orderId, { type: "unassigned" }),
  "wallet:update": handleWalletUpdate,
  error: ({ code }, { queryClient }) => code === "driver_offline" && refetchDriver(queryClient),
};
