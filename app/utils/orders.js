import i18n from "../locales";

export const getFirstName = (name) => name.trim().split(/\s+/)[0];

/** True while a driver works on `order`. Only then are the chat and the driver's position available. */
export const hasActiveJob = (order) => order.isActive && Boolean(order.driver) && !order.isUnderReview;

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

export const getOrderIllustration = ({ kind, vehicle }) => ({ food: "noodles", courier: "parcel" })[kind] ?? vehicle;

const PICKUP_MARKER_TYPES = { ride: "pickup", food: "restaurant", courier: "parcel" };

/** Returns the map markers of the pickup and the drop-off, in that order. */
export const getOrderMarkers = (order) => [
  { type: PICKUP_MARKER_TYPES[order.kind], location: order.pickup },
  { type: "dropoff", location: order.dropoff },
];
