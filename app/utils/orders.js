import i18n from "../locales";
import { formatDistance } from "./units";

export const getFirstName = (name) => name.trim().split(/\s+/)[0];

/** True while a driver works on `order`. Only then are the chat and the driver's position available. */
export const hasActiveJob = (order) => order.isActive && Boolean(order.driver) && !order.isUnderReview;

export const isDriverTravelling = (order) => hasActiveJob(order) && ["accepted", "picked_up"].includes(order.status);

export const isUnfulfilled = ({ status }) => status === "cancelled" || status === "no_driver";

export const isBeforePickup = ({ status }) => ["searching", "accepted", "arrived_pickup"].includes(status);

export const isFoodAtRestaurant = (order) => order.kind === "food" && isBeforePickup(order);

/** Returns the order's status, or one of the states that refine it: under_review, awaiting_restaurant, reassigning. */
export const getOrderStage = (order) => {
  if (order.isActive && order.isUnderReview) return "under_review";
  if (order.status !== "searching") return order.status;
  if (order.restaurantStatus === "pending") return "awaiting_restaurant";
  return order.timeline.some(({ status }) => status === "accepted") ? "reassigning" : "searching";
};

/** Returns the customer's one-line status. The translation context selects food or parcel wording. */
export const formatOrderStatus = (order) =>
  i18n.t(`tracking.titles.${getOrderStage(order)}`, {
    context: order.kind,
    driver: getFirstName(order.driver?.name ?? ""),
  });

/** Returns the driver's current task, such as "Pick up Sari". */
export const formatJobTitle = (order) =>
  i18n.t(`driver.job.titles.${order.status}`, { context: order.kind, name: getFirstName(order.customerName) });

export const getOrderIllustration = ({ kind, vehicle }) => ({ food: "noodles", courier: "parcel" })[kind] ?? vehicle;

const PICKUP_MARKER_TYPES = { ride: "pickup", food: "restaurant", courier: "parcel" };

/** Returns the map markers of the pickup and the drop-off, in that order. */
export const getOrderMarkers = (order) => [
  { type: PICKUP_MARKER_TYPES[order.kind], location: order.pickup },
  { type: "dropoff", location: order.dropoff },
];

/** Returns the Map props for an order with a driver. `route` leads from the driver to the next stop, once loaded. */
export const getJobMapContent = (order, route) => {
  const markers = getOrderMarkers(order);
  const [pickupMarker, dropoffMarker] = markers;
  const contentByStatus = {
    accepted: { polyline: route?.polyline, markers: [pickupMarker] },
    arrived_pickup: { polyline: order.polyline, markers, focusPoints: order.food ? undefined : [order.pickup] },
    picked_up: { polyline: route?.polyline ?? order.polyline, markers: [dropoffMarker] },
    delivered: { markers: [dropoffMarker] },
  };
  return contentByStatus[order.status];
};

export const formatServiceName = ({ kind, vehicle }) => i18n.t(`orders.services.${kind === "ride" ? vehicle : kind}`);

export const formatFareLabel = ({ kind, distanceKm }) =>
  i18n.t("orders.detail.fare", { context: kind, distance: formatDistance(distanceKm) });

/** Returns the line beneath the status of an active order: the driver's next stop, or what is happening. */
export const formatOrderHint = (order) => {
  const stage = getOrderStage(order);
  const pickup = [order.pickup.text, order.pickupNote].filter(Boolean).join(", ");
  if (stage === "picked_up" || stage === "delivered") return order.dropoff.text;
  if (stage === "accepted" || (stage === "arrived_pickup" && order.kind === "food")) return pickup;
  return i18n.t(`tracking.hints.${stage}`, { pickup });
};

/** Returns why an order was cancelled or found no driver, with the reason that was given. */
export const formatCancellationCause = ({ status, cancelCause, cancelReason }) => {
  const cause = i18n.t(`tracking.causes.${cancelCause ?? status}`);
  return cancelReason ? `${cause}\n${i18n.t("tracking.reason", { reason: cancelReason })}` : cause;
};
