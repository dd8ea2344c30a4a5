import { createUserStore } from "./createUserStore";

/** The orders that this device saw while active, and whose outcome the user has not seen yet. */
export const useFollowedOrdersStore = createUserStore(() => ({ orderIds: [] }), { name: "followedOrders" });

export const followOrder = (orderId) =>
  useFollowedOrdersStore.setState((state) =>
    state.orderIds.includes(orderId) ? state : { orderIds: [orderId, ...state.orderIds] },
  );

export const unfollowOrder = (orderId) =>
  useFollowedOrdersStore.setState(({ orderIds }) => ({ orderIds: orderIds.filter((id) => id !== orderId) }));
