import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";

import { triggerHaptic } from "../../utils/haptics";
import { useMoneyMutation } from "../useMoneyMutation";
import { WALLET_KEY } from "../wallet/useWallet";

const PIN_SHEET_ERROR_CODES = ["wrong_pin", "wallet_frozen", "pin_not_set", "biometric_credential_invalid"];

const isShownInPinSheet = (error) => PIN_SHEET_ERROR_CODES.includes(error?.code);

/**
 * useMoneyMutation behind the PIN sheet. Render `<PinSheet prompt={payment.pinPrompt} />`.
 *
 * `submit(body)` opens the sheet, and `mutationFn` receives `body` with `pin` or `biometricCredential` added. The sheet
 * handles refusals of the PIN; any other refusal closes it and reaches `error` and `onError`.
 */
export const usePinPayment = ({ scope, mutationFn, onSuccess, onError, allowsBiometrics = false }) => {
  const queryClient = useQueryClient();
  const [body, setBody] = useState(null);
  const close = () => setBody(null);

  const mutation = useMoneyMutation({
    scope,
    mutationFn,
    onSuccess: (data) => {
      close();
      triggerHaptic("success");
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      onSuccess?.(data);
    },
    onError: (error) => {
      if (isShownInPinSheet(error)) return;
      close();
      onError?.(error);
    },
  });

  const submit = (nextBody) => {
    Keyboard.dismiss();
    mutation.reset();
    setBody(nextBody);
  };

  const authorize = async (secret) => {
    const { error } = await mutation.submit({ ...body, ...secret });
    if (error) throw error;
  };

  const { isPending, isChecking } = mutation;
  return {
    ...mutation,
    submit,
    error: isShownInPinSheet(mutation.error) ? null : mutation.error,
    pinPrompt: { isOpen: body !== null, allowsBiometrics, isPending, isChecking, authorize, close },
  };
};
