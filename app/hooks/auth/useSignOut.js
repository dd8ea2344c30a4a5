import { endSession } from "../../stores/sessionLifecycle";
import { queueRevocation, revokeQueuedTokens } from "../../stores/sessionRevocation";
import { useSessionStore } from "../../stores/sessionStore";
import { useServices } from "../useServices";

/** Returns a function that signs out at once. Without a network the server's session is revoked later. */
export const useSignOut = () => {
  const { secureStore } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  return async () => {
    await Promise.allSettled([queueRevocation(secureStore, token), endSession(secureStore)]);
    await revokeQueuedTokens(secureStore);
  };
};
