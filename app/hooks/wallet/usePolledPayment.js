import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { triggerHaptic } from "../../utils/haptics";
import { WALLET_KEY } from "./useWallet";

const POLLING_INTERVAL_MS = 3000;
const POLLING_DURATION_MS = 10 * 60 * 1000;

/** Polls a pending payment for 10 minutes. After that, a socket event or `restartPolling` updates it. */
export const usePolledPayment = ({ queryKey, queryFn }) => {
  const queryClient = useQueryClient();
  const [isPolling, setIsPolling] = useState(true);

  const query = useQuery({
    queryKey,
    queryFn,
    refetchInterval: ({ state }) => (isPolling && state.data?.status === "pending" ? POLLING_INTERVAL_MS : false),
  });

  useEffect(() => {
    if (!isPolling) return undefined;
    const timeoutId = setTimeout(() => setIsPolling(false), POLLING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isPolling]);

  const status = query.data?.status;
  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current && previousStatusRef.current !== status) {
      triggerHaptic(status === "success" ? "success" : "error");
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
    }
    previousStatusRef.current = status;
  }, [queryClient, status]);

  const restartPolling = () => {
    setIsPolling(true);
    query.refetch();
  };

  return { query, isPolling, restartPolling };
};
