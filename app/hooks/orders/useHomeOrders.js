import { useQueries, useQueryClient } from "@tanstack/react-query";

import { useFollowedOrdersStore } from "../../stores/followedOrdersStore";
import { getOrderQueryOptions } from "./useOrder";
import { useActiveOrders } from "./useOrderLists";

/** Returns the active orders, then those that ended while the user was elsewhere or the app was closed. */
export const useHomeOrders = () => {
  const queryClient = useQueryClient();
  const { data: activeOrders = [] } = useActiveOrders();
  const followedIds = useFollowedOrdersStore((state) => state.orderIds);
  const endedIds = followedIds.filter((orderId) => !activeOrders.some(({ id }) => id === orderId));
  const endedQueries = useQueries({ queries: endedIds.map((orderId) => getOrderQueryOptions(queryClient, orderId)) });
  const endedOrders = endedQueries.flatMap(({ data }) => (data && !data.isActive ? [data] : []));
  return [...activeOrders, ...endedOrders];
};
