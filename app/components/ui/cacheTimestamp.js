import { createContext, useContext, useEffect } from "react";

export const CacheTimestampContext = createContext(null);

/** Passes the time at which `query` last loaded to the enclosing Screen, for its offline banner. */
export const useReportCacheTimestamp = (query) => {
  const setCacheTimestamp = useContext(CacheTimestampContext);
  const { dataUpdatedAt } = query;

  useEffect(() => {
    if (dataUpdatedAt) setCacheTimestamp?.(dataUpdatedAt);
  }, [dataUpdatedAt, setCacheTimestamp]);
};
