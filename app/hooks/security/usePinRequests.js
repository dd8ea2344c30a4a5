import { useQueryClient } from "@tanstack/react-query";

import { resetPin, verifyPin } from "../../api/generated/operations";
import { useCodeRequestStore } from "../../stores/codeRequestStore";
import { useSingleMutation } from "../useSingleMutation";
import { WALLET_KEY } from "../wallet/useWallet";
import { useBiometrics } from "./useBiometrics";

/** Returns a function that rejects unless the server accepts `pin`. */
export const useVerifyPin = () => useSingleMutation({ mutationFn: (pin) => verifyPin({ body: { pin } }) }).mutateAsync;

/** `mutate({ code, pin })` replaces a forgotten PIN. */
export const useResetPin = () => {
  const queryClient = useQueryClient();
  const biometrics = useBiometrics();
  return useSingleMutation({
    mutationFn: (body) => resetPin({ body }),
    onSuccess: () => {
      // The code is spent, so the next request must send a new one.
      useCodeRequestStore.setState({ phone: null });
      queryClient.invalidateQueries({ queryKey: WALLET_KEY, exact: true });
      if (biometrics.isEnabled) biometrics.disableBiometrics();
    },
  });
};
