import { useQuery } from "@tanstack/react-query";

import { getProfile } from "../../api/generated/operations";
import { useSessionStore } from "../../stores/sessionStore";

export const CURRENT_USER_KEY = ["me"];

export const useCurrentUser = () => {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return useQuery({ queryKey: CURRENT_USER_KEY, queryFn: getProfile, enabled: isSignedIn });
};
