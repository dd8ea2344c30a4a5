import { setDriverPosition } from "../../stores/driverPositionStore";
import { followOrder, unfollowOrder } from "../../stores/followedOrdersStore";

export const ORDERS_KEY = ["orders"];
export const ACTIVE_ORDERS_KEY = [...ORDERS_KEY, "active"];
export const PAST_ORDERS_KEY = [...ORDERS_KEY, "past"];

export const getOrderKey = (orderId) => [...ORDERS_KEY, "detail", orderId];

export const storeDriverLocation = (location) =>
  setDriverPosition(location.orderId, { ...location, receivedAt: Date.now() - location.ageSeconds * 1000 });

// An outcome needs no attention when the customer caused it, or when it is too late to rate.
const updateFollowedOrders = ({ id, isActive, status, cancelCause, canRate }) => {
  if (isActive) followOrder(id);
  else if (cancelCause === "customer" || (status === "completed" && !canRate)) unfollowOrder(id);
};

/** Caches `order` unless a later version is cached, and returns the version that the cache then holds. */
export const cacheOrder = (queryClient, order) => {
  const cachedOrder = queryClient.getQueryData(getOrderKey(order.id));
  if (cachedOrder?.version > order.version) return cachedOrder;
  if (order.driverLocation) storeDriverLocation(order.driverLocation);
  if (order.role === "customer") updateFollowedOrders(order);
  return queryClient.setQueryData(getOrderKey(order.id), order);
};

const updateActiveOrders = async (queryClient, order) => {
  const filters = { queryKey: ACTIVE_ORDERS_KEY };
  queryClient.setQueryData(ACTIVE_ORDERS_KEY, (orders) =>
    orders
      ?.filter(({ id }) => id !== order.id)
      .concat(order.isActive ? [order] : [])
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
  );
  // A response that is in flight may have been read before `order` existed.
  if (queryClient.isFetching(filters)) {
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }
};

/** Applies an order from an event or a write to its own query and to the customer's lists. */
export const applyOrderUpdate = (queryClient, order) => {
  const latestOrder = cacheOrder(queryClient, order);
  if (latestOrder.role === "customer") {
    updateActiveOrders(queryClient, latestOrder);
    if (!latestOrder.isActive) queryClient.invalidateQueries({ queryKey: PAST_ORDERS_KEY });
  }
  return latestOrder;
};
