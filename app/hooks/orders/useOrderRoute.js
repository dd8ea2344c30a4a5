import { useQuery } from "@tanstack/react-query";

import { getOrderRoute } from "../../api/generated/operations";
import { isDriverTravelling } from "../../utils/orders";
import { ORDERS_KEY } from "./orderCache";

const REFRESH_INTERVAL_MS = 10_000;

/** The route from the driver's position to the next stop. It has data only while the driver is travelling. */
export const useOrderRoute = (order) =>
  useQuery({
    queryKey: [...ORDERS_KEY, "route", order.id, order.driverId, order.status, order.dropoff, order.isUnderReview],
    queryFn: ({ signal }) => getOrderRoute({ orderId: order.id, signal }),
    enabled: isDriverTravelling(order),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });
