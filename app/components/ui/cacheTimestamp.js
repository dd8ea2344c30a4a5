import { createContext, useContext, useEffect } from "react";

import { useIsOffline } from "../../hooks/useIsOffline";

export const CacheTimestampContext = createContext(null);

/** Passes the time at which `query` last loaded to the enclosing Screen, for its offline banner. */
export const useReportCacheTimestamp = (query) => {
  const setCacheTimestamp = useContext(CacheTimestampContext);
  const isOffline = useIsOffline();
  const { dataUpdatedAt } = query;

  useEffect(() => {
    if (isOffline && dataUpdatedAt) setCacheTimestamp?.(dataUpdatedAt);
  }, [isOffline, dataUpdatedAt, setCacheTimestamp]);
};
