import { useQuery } from "@tanstack/react-query";
import { useEffect, useReducer } from "react";

import { listPromos } from "../../api/generated/operations";

export const PROMOS_KEY = ["promos"];

const getRemainingMs = (deadlineMs) => deadlineMs - Date.now();

/** Today's promos. When the server's day ends they are withheld and refetched, so a cache never outlives its day. */
export const useTodayPromos = () => {
  const query = useQuery({ queryKey: [...PROMOS_KEY, "today"], queryFn: ({ signal }) => listPromos({ signal }) });
  const { data, dataUpdatedAt, refetch } = query;
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const expiresAtMs = data && dataUpdatedAt + data.expiresInSeconds * 1000;

  useEffect(() => {
    if (!expiresAtMs) return undefined;
    const timer = setTimeout(() => {
      forceRender();
      refetch();
    }, getRemainingMs(expiresAtMs));
    return () => clearTimeout(timer);
  }, [expiresAtMs, refetch]);

  return getRemainingMs(expiresAtMs) > 0 ? query : { ...query, data: undefined, isRefetchError: false };
};
