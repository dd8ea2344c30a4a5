import { onlineManager, QueryClient } from "@tanstack/react-query";

import { CLIENT_ERROR_CODES, isRefusal } from "./ApiError";

const GARBAGE_COLLECTION_MS = 24 * 60 * 60 * 1000;

const shouldRetryQuery = (failureCount, error) =>
  failureCount === 0 && onlineManager.isOnline() && !isRefusal(error) && error.code !== CLIENT_ERROR_CODES.timeout;

// networkMode "always" fails a request while offline. The default would pause it and send a payment later, unasked.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        gcTime: GARBAGE_COLLECTION_MS,
        retry: shouldRetryQuery,
        retryDelay: 500,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
