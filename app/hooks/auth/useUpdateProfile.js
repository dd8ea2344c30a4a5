import { useQueryClient } from "@tanstack/react-query";

import { updateProfile } from "../../api/generated/operations";
import { useSingleMutation } from "../useSingleMutation";
import { CURRENT_USER_KEY } from "./useCurrentUser";

export const useUpdateProfile = () => {
  const queryClient = useQueryClient();
  return useSingleMutation({
    mutationFn: (body) => updateProfile({ body }),
    onSuccess: (user) => queryClient.setQueryData(CURRENT_USER_KEY, user),
  });
};
