import { useQuery, useQueryClient } from "@tanstack/react-query";

import { getOrder } from "../../api/generated/operations";
import { cacheOrder, getOrderKey } from "./orderCache";

export const getOrderQueryOptions = (queryClient, orderId) => ({
  queryKey: getOrderKey(orderId),
  queryFn: async ({ signal }) => cacheOrder(queryClient, await getOrder({ orderId, signal })),
});

/** One order, as its customer or its driver sees it. Socket events keep it current. */
export const useOrder = (orderId) => useQuery(getOrderQueryOptions(useQueryClient(), orderId));
