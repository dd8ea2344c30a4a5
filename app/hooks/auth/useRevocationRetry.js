import { useEffect } from "react";

import { revokeQueuedTokens } from "../../stores/sessionRevocation";
import { useIsOffline } from "../useIsOffline";

/** Repeats a sign-out that did not reach the server, at each start and whenever the network returns. */
export const useRevocationRetry = ({ secureStore, isEnabled }) => {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isEnabled && !isOffline) Promise.allSettled([revokeQueuedTokens(secureStore)]);
  }, [secureStore, isEnabled, isOffline]);
};
