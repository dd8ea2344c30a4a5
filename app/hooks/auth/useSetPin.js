import { useQueryClient } from "@tanstack/react-query";

import { setPin } from "../../api/generated/operations";
import { useSingleMutation } from "../useSingleMutation";
import { CURRENT_USER_KEY } from "./useCurrentUser";

/** `mutate({ pin, currentPin })` sets the first PIN or changes it. */
export const useSetPin = () => {
  const queryClient = useQueryClient();
  return useSingleMutation({
    mutationFn: (body) => setPin({ body }),
    onSuccess: () => queryClient.setQueryData(CURRENT_USER_KEY, (user) => user && { ...user, hasPin: true }),
  });
};
