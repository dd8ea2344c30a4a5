import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";

import { triggerHaptic } from "../../utils/haptics";
import { useIdempotentMutation } from "../useIdempotentMutation";
import { WALLET_KEY } from "../wallet/useWallet";

const PIN_SHEET_ERROR_CODES = ["wrong_pin", "wallet_frozen", "pin_not_set", "biometric_credential_invalid"];

const isShownInPinSheet = (error) => PIN_SHEET_ERROR_CODES.includes(error?.code);

/**
 * useIdempotentMutation behind the PIN sheet. Render `<PinSheet prompt={payment.pinPrompt} />`.
 *
 * `startPayment(body)` opens the sheet, and `mutationFn` receives `body` with `pin` or `biometricCredential` added. The
 * sheet handles refusals of the PIN; any other refusal closes it and reaches `error` and `onError`.
 */
export const usePinPayment = ({ scope, mutationFn, onSuccess, onError, allowsBiometrics = false }) => {
  const queryClient = useQueryClient();
  const [body, setBody] = useState(null);
  const closePrompt = () => setBody(null);

  const mutation = useIdempotentMutation({
    scope,
    mutationFn,
    onSuccess: (data) => {
      closePrompt();
      triggerHaptic("success");
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      onSuccess?.(data);
    },
    onError: (error) => {
      if (isShownInPinSheet(error)) return;
      closePrompt();
      onError?.(error);
    },
  });

  const startPayment = (nextBody) => {
    Keyboard.dismiss();
    mutation.clearError();
    setBody(nextBody);
  };

  const authorizeAction = async (secret) => {
    const { error } = await mutation.submitRequest({ ...body, ...secret });
    if (error) throw error;
  };

  const { isPending, isChecking } = mutation;
  return {
    ...mutation,
    startPayment,
    error: isShownInPinSheet(mutation.error) ? null : mutation.error,
    pinPrompt: { isOpen: body !== null, allowsBiometrics, isPending, isChecking, authorizeAction, closePrompt },
  };
};
