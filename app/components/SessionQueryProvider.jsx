import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { PersistQueryClientProvider, removeOldestQuery } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useState } from "react";

import { createQueryClient } from "../api/queryClient";
import { createUserStorage } from "../stores/userStorage";

const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// The default keeps only successful queries, which would drop the cached balance after one failed refetch.
const shouldDehydrateQuery = ({ state, meta }) =>
  state.data !== undefined && meta?.persist !== false && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS;

const createPersistOptions = (sessionId) => ({
  persister: createAsyncStoragePersister({
    storage: createUserStorage(sessionId),
    key: "queries",
    retry: removeOldestQuery,
  }),
  maxAge: MAX_CACHE_AGE_MS,
  buster: Constants.expoConfig?.version,
  // Mutation variables can hold a PIN.
  dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
});

/** Gives one session its own persisted query cache. Render it with `key={sessionId}`. */
const SessionQueryProvider = ({ sessionId, children }) => {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(sessionId));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
};

export default SessionQueryProvider;
