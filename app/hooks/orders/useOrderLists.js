import { useQuery, useQueryClient } from "@tanstack/react-query";

import { listOrders } from "../../api/generated/operations";
import { usePagedQuery } from "../usePagedQuery";
import { ACTIVE_ORDERS_KEY, cacheOrder, PAST_ORDERS_KEY } from "./orderCache";

// Caching each order also lets its detail view open at once, and offline.
const fetchOrders = async (queryClient, parameters) => {
  const page = await listOrders(parameters);
  return { ...page, items: page.items.map((order) => cacheOrder(queryClient, order)) };
};

/** The server allows few active orders, so they fit one page. */
export const useActiveOrders = () => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ACTIVE_ORDERS_KEY,
    queryFn: async ({ signal }) => {
      const { items } = await fetchOrders(queryClient, { state: "active", signal });
      return items.filter((order) => order.isActive);
    },
  });
};

export const usePastOrders = (kind) => {
  const queryClient = useQueryClient();
  return usePagedQuery({
    queryKey: [...PAST_ORDERS_KEY, { kind }],
    fetchPage: ({ cursor, signal }) => fetchOrders(queryClient, { state: "past", kind, cursor, signal }),
  });
};
