import { browserSecureStore } from "./browserSecureStore";

const CREDENTIAL_KEY = "biometricCredential";
const DEFAULT_STATE = { availability: "available", status: "matched" };

// The state is a global so that end-to-end tests can set it, also before the app starts.
const getState = () => ({ ...DEFAULT_STATE, ...globalThis.simulatedBiometrics });

export const simulatedBiometricsService = {
  getAvailability: async () => getState().availability,

  saveCredential: async (credential) => {
    if (getState().status === "failed") return false;
    await browserSecureStore.setItem(CREDENTIAL_KEY, credential);
    return true;
  },

  readCredential: async () => {
    const { status } = getState();
    return status === "matched" ? { status, credential: await browserSecureStore.getItem(CREDENTIAL_KEY) } : { status };
  },

  deleteCredential: () => browserSecureStore.removeItem(CREDENTIAL_KEY),
};
