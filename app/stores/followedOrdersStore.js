import { createUserStore } from "./createUserStore";

/** The orders that this device saw while active, and whose outcome the user has not seen yet. */
export const useFollowedOrdersStore = createUserStore(() => ({ orderIds: [] }), { name: "followedOrders" });

const getOrderIds = () => useFollowedOrdersStore.getState().orderIds;

export const followOrder = (orderId) => {
  if (!getOrderIds().includes(orderId)) useFollowedOrdersStore.setState({ orderIds: [orderId, ...getOrderIds()] });
};

export const unfollowOrder = (orderId) => {
  if (getOrderIds().includes(orderId)) {
    useFollowedOrdersStore.setState({ orderIds: getOrderIds().filter((id) => id !== orderId) });
  }
};
