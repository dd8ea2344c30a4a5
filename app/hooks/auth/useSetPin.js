import { useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import { isRefusal } from "../../api/ApiError";
import { setPin } from "../../api/generated/operations";
import { useSingleMutation } from "../useSingleMutation";
import { CURRENT_USER_KEY } from "./useCurrentUser";

/** `mutate({ pin, currentPin })` sets the first PIN or changes it. */
export const useSetPin = () => {
  const queryClient = useQueryClient();
  const unconfirmedPinRef = useRef(null);

  // If a request was applied but its response was lost, that request's `pin` is the current PIN of the retry.
  const savePin = async ({ pin, currentPin }) => {
    try {
      await setPin({ body: { pin, currentPin } });
    } catch (error) {
      if (!isRefusal(error)) unconfirmedPinRef.current = pin;
      if (error.code !== "wrong_pin" || !unconfirmedPinRef.current) throw error;
      await setPin({ body: { pin, currentPin: unconfirmedPinRef.current } });
    }
  };

  return useSingleMutation({
    mutationFn: savePin,
    onSuccess: () => queryClient.setQueryData(CURRENT_USER_KEY, (user) => user && { ...user, hasPin: true }),
  });
};
