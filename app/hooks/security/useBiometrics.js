import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createBiometricCredential, deleteBiometricCredential } from "../../api/generated/operations";
import { setBiometricEnabled, useSecurityStore } from "../../stores/securityStore";
import { useServices } from "../useServices";

/** Refetched on each return to the foreground, because the user may have enrolled in the system settings. */
export const useBiometricAvailability = () => {
  const { biometrics } = useServices();
  return useQuery({
    queryKey: ["biometricAvailability"],
    queryFn: biometrics.getAvailability,
    meta: { persist: false },
  }).data;
};

export const useBiometrics = () => {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const isEnabled = useSecurityStore((state) => state.isBiometricEnabled);

  /** Rejects if the server refuses `pin`, and resolves to false if the user cancels the system's prompt. */
  const enableBiometrics = async (pin) => {
    const { credential } = await createBiometricCredential({ body: { pin } });
    const isSaved = await biometrics.saveCredential(credential, t("security.biometrics.prompt"));
    setBiometricEnabled(isSaved);
    return isSaved;
  };

  /** It needs no network: without the device's copy, the server's hash authorizes nothing. */
  const disableBiometrics = () => {
    setBiometricEnabled(false);
    return Promise.allSettled([biometrics.deleteCredential(), deleteBiometricCredential()]);
  };

  const readCredential = () => biometrics.readCredential(t("security.biometrics.prompt"));

  return { isEnabled, enableBiometrics, disableBiometrics, readCredential };
};
