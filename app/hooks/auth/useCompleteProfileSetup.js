import { completeProfileSetup } from "../../stores/sessionLifecycle";
import { useServices } from "../useServices";

/** Returns a function that leaves the profile setup screens for Home. */
export const useCompleteProfileSetup = () => {
  const { secureStore } = useServices();
  return () => completeProfileSetup(secureStore);
};
