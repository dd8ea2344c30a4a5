import { randomUUID } from "expo-crypto";

import { rehydrateUserStores, resetUserStores } from "./createUserStore";
import { getSession, useSessionStore } from "./sessionStore";
import { clearUserStorage } from "./userStorage";

const SESSION_KEY = "session";

const saveSession = async (secureStore, session) => {
  await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ session });
};

export const loadSession = async (secureStore) => {
  try {
    return JSON.parse(await secureStore.getItem(SESSION_KEY));
  } catch {
    // The keystore cannot decrypt the entry after some system updates. Signing in again replaces it.
    return null;
  }
};

export const restoreSession = async (secureStore) => {
  useSessionStore.setState({ session: await loadSession(secureStore) });
  await rehydrateUserStores();
};

export const startSession = async (secureStore, { token, needsProfileSetup }) => {
  // A response for the previous user can reach a store after that user's sign-out.
  resetUserStores();
  await clearUserStorage();
  await saveSession(secureStore, { id: randomUUID(), token, needsProfileSetup });
};

export const completeProfileSetup = (secureStore) =>
  saveSession(secureStore, { ...getSession(), needsProfileSetup: false });

/** Removes the token and all of the user's data from the device. It does not call the server. */
export const endSession = async (secureStore) => {
  useSessionStore.setState({ session: null });
  resetUserStores();
  await Promise.all([secureStore.removeItem(SESSION_KEY), clearUserStorage()]);
};
