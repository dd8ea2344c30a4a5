import { signOut } from "../../api/generated/operations";
import { endSession } from "../../stores/sessionLifecycle";
import { useServices } from "../useServices";

/** Returns a function that signs out at once. Without a network the token is only deleted, not revoked. */
export const useSignOut = () => {
  const { secureStore } = useServices();
  return async () => {
    await Promise.allSettled([signOut(), endSession(secureStore)]);
  };
};
