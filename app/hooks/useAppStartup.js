import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { configureApiClient } from "../api/client";
import { monitorConnectivity } from "../api/connectivity";
import { FONT_ASSETS } from "../constants/fonts";
import i18n from "../locales";
import { getDeviceLanguage } from "../locales/getDeviceLanguage";
import { usePreferencesStore } from "../stores/preferencesStore";
import { endSession, restoreSession } from "../stores/sessionLifecycle";
import { getSession } from "../stores/sessionStore";
import { useRevocationRetry } from "./auth/useRevocationRetry";

const restoreLanguage = async () => {
  await usePreferencesStore.persist.rehydrate();
  await i18n.changeLanguage(usePreferencesStore.getState().language ?? getDeviceLanguage());
};

/** Returns true once the fonts, the language and the stored session are loaded. It needs no network. */
export const useAppStartup = ({ apiUrl, secureStore }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    monitorConnectivity();
    configureApiClient({ apiUrl, getToken: () => getSession()?.token, onUnauthorized: () => endSession(secureStore) });
    Promise.all([restoreLanguage(), restoreSession(secureStore)]).finally(() => setIsRestored(true));
  }, [apiUrl, secureStore]);
  useRevocationRetry({ secureStore, isEnabled: isRestored });

  return isRestored && (areFontsLoaded || Boolean(fontError));
};
