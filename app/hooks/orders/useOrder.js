import { useQuery, useQueryClient } from "@tanstack/react-query";

import { getOrder } from "../../api/generated/operations";
import { cacheOrder, getOrderKey } from "./orderCache";

/** One order, as its customer or its driver sees it. Socket events keep it current. */
export const useOrder = (orderId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: async ({ signal }) => cacheOrder(queryClient, await getOrder({ orderId, signal })),
  });
};
