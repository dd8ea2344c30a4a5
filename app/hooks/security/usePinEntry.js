import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../stores/toastStore";
import { triggerHaptic } from "../../utils/haptics";
import { useErrorMessage } from "../useErrorMessage";
import { useRemainingSeconds } from "../useRemainingSeconds";
import { useWallet, WALLET_KEY } from "../wallet/useWallet";
import { useBiometrics } from "./useBiometrics";

const CREDENTIAL_INVALID = "biometric_credential_invalid";

const useFreeze = () => {
  const queryClient = useQueryClient();
  const { data: wallet, dataUpdatedAt } = useWallet();
  const [refusedUntil, setRefusedUntil] = useState(0);
  const walletFrozenUntil = wallet?.frozenForSeconds ? dataUpdatedAt + wallet.frozenForSeconds * 1000 : 0;

  const startFreeze = (remainingSeconds) => {
    setRefusedUntil(Date.now() + remainingSeconds * 1000);
    queryClient.invalidateQueries({ queryKey: WALLET_KEY, exact: true });
  };

  return { frozenSeconds: useRemainingSeconds(Math.max(refusedUntil, walletFrozenUntil)), startFreeze };
};

/**
 * `authorizeAction({ pin })` or `authorizeAction({ biometricCredential })` performs the protected action, or rejects.
 */
export const usePinEntry = ({ authorizeAction, allowsBiometrics }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const biometrics = useBiometrics();
  const { frozenSeconds, startFreeze } = useFreeze();
  const [error, setError] = useState(null);
  const [isCredentialInvalid, setIsCredentialInvalid] = useState(false);
  const hasBiometrics = allowsBiometrics && biometrics.isEnabled && !isCredentialInvalid;

  const handleError = (refusal) => {
    triggerHaptic("error");
    if (refusal.code === CREDENTIAL_INVALID) setIsCredentialInvalid(true);
    if (refusal.code === "wallet_frozen") startFreeze(refusal.details.remainingSeconds);
    else setError(refusal);
  };

  // Biometrics stay on until the PIN is accepted, so that enrolling a finger cannot switch the lock off.
  const handlePinAccepted = () => {
    if (!isCredentialInvalid) return;
    biometrics.disableBiometrics();
    showToast({ message: t("security.biometrics.switchedOff") });
  };

  const submitPin = (pin) => {
    setError(null);
    return authorizeAction({ pin }).then(handlePinAccepted, handleError);
  };

  const submitCredential = ({ status, credential }) => {
    if (status === "invalidated") handleError({ code: CREDENTIAL_INVALID });
    if (status === "matched") authorizeAction({ biometricCredential: credential }).catch(handleError);
  };

  const submitBiometrics = () => biometrics.readCredential().then(submitCredential);

  const promptBiometrics = useEffectEvent(() => {
    if (hasBiometrics && frozenSeconds === 0) submitBiometrics();
  });
  useEffect(() => promptBiometrics(), []);

  return { errorMessage: error && getErrorMessage(error), frozenSeconds, hasBiometrics, submitPin, submitBiometrics };
};
