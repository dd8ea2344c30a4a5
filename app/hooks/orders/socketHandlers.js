import { triggerHaptic } from "../../utils/haptics";
import { formatOrderStatus, getOrderStage } from "../../utils/orders";
import { announceOrderEvent } from "./announceOrderEvent";
import { applyOrderUpdate, getOrderKey, storeDriverLocation } from "./orderCache";

const TONES_BY_STAGE = {
  accepted: "success",
  arrived_pickup: "success",
  completed: "success",
  reassigning: "warning",
  under_review: "warning",
  no_driver: "warning",
  cancelled: "warning",
};

// An order's first event, and a cancellation by the customer, only repeat what the user has just done.
const shouldAnnounce = (previousOrder, order) => {
  if (order.role !== "customer" || order.cancelCause === "customer") return false;
  // A wallet order completes in the request that delivers it.
  if (order.status === "delivered" && order.paymentMethod === "wallet") return false;
  return previousOrder ? getOrderStage(previousOrder) !== getOrderStage(order) : order.status !== "searching";
};

const handleOrderStatus = (data, { queryClient }) => {
  const previousOrder = queryClient.getQueryData(getOrderKey(data.id));
  const order = applyOrderUpdate(queryClient, data);
  if (!shouldAnnounce(previousOrder, order)) return;

  const tone = TONES_BY_STAGE[getOrderStage(order)];
  if (tone) triggerHaptic(tone);
  announceOrderEvent({ routeName: "Tracking", orderId: order.id, message: formatOrderStatus(order), tone });
};

export default {
  "order:status": handleOrderStatus,
  "driver:location": storeDriverLocation,
  "order:unassigned": ({ orderId }, { queryClient }) => queryClient.resetQueries({ queryKey: getOrderKey(orderId) }),
};
