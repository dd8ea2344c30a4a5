import * as LocalAuthentication from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";

const CREDENTIAL_KEY = "biometricCredential";
// The keystore does not allow entries with and without authentication in one service.
const OPTIONS = {
  keychainService: "biometrics",
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

const deleteCredential = () => SecureStore.deleteItemAsync(CREDENTIAL_KEY, OPTIONS);

/** Keeps one credential in the keystore, which releases it only after a fingerprint or face match. */
export const biometricsService = {
  /** Resolves to "available", "notEnrolled" or "noSensor". */
  getAvailability: async () => {
    if (!(await LocalAuthentication.hasHardwareAsync())) return "noSensor";
    return SecureStore.canUseBiometricAuthentication() ? "available" : "notEnrolled";
  },

  /** Resolves to false if the user cancels the system's prompt. */
  saveCredential: async (credential, authenticationPrompt) => {
    try {
      await deleteCredential();
      await SecureStore.setItemAsync(CREDENTIAL_KEY, credential, { ...OPTIONS, authenticationPrompt });
      return true;
    } catch {
      return false;
    }
  },

  /** Resolves to `{ status, credential }`. `status` is "matched", "failed" or "invalidated" (enrolment changed). */
  readCredential: async (authenticationPrompt) => {
    try {
      const credential = await SecureStore.getItemAsync(CREDENTIAL_KEY, { ...OPTIONS, authenticationPrompt });
      return credential ? { status: "matched", credential } : { status: "invalidated" };
    } catch {
      return { status: "failed" };
    }
  },

  deleteCredential,
};
