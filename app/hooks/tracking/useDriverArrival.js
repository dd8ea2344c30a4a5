import { useState, useSyncExternalStore } from "react";

import { getDriverPosition, useDriverPositionStore } from "../../stores/driverPositionStore";
import { hasActiveJob, isDriverTravelling } from "../../utils/orders";

const STALE_POSITION_MS = 30_000;
const CHECK_INTERVAL_MS = 1_000;

const subscribeToPositionAge = (listener) => {
  const intervalId = setInterval(listener, CHECK_INTERVAL_MS);
  const unsubscribe = useDriverPositionStore.subscribe(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
};

/** True when the order's driver has sent no location for 30 s. Only a change of that answer re-renders. */
export const useIsPositionStale = (order) => {
  const [mountedAt] = useState(Date.now);
  const isStale = useSyncExternalStore(
    subscribeToPositionAge,
    () => Date.now() - (getDriverPosition(order.id)?.receivedAt ?? mountedAt) > STALE_POSITION_MS,
  );
  return isStale && hasActiveJob(order);
};

/** Returns the whole minutes to the driver's next stop, or null when they are unknown or out of date. */
export const useArrivalMinutes = (order) => {
  const isStale = useIsPositionStale(order);
  const minutes = useDriverPositionStore(({ positions }) => {
    const etaSeconds = positions[order.id]?.etaSeconds ?? null;
    return etaSeconds === null ? null : Math.max(1, Math.round(etaSeconds / 60));
  });
  return isDriverTravelling(order) && !isStale ? minutes : null;
};
