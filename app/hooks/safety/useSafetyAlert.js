import { raiseSafetyAlert } from "../../api/generated/operations";
import { triggerHaptic } from "../../utils/haptics";
import { useCurrentPosition } from "../places/useCurrentPosition";
import { useSingleMutation } from "../useSingleMutation";

/** Sends the phone's position if it is already known; an alert never waits for one. A retry sends no second SMS. */
export const useSafetyAlert = (orderId) => {
  const { position } = useCurrentPosition();
  const body = { position: position ? { lat: position.lat, lng: position.lng } : null };

  return useSingleMutation({
    mutationFn: () => raiseSafetyAlert({ orderId, body }),
    onSuccess: () => triggerHaptic("success"),
    onError: () => triggerHaptic("error"),
  });
};
