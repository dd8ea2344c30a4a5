import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { lockIfIdle, recordUse, useIsAppLocked, useSecurityStore } from "../../stores/securityStore";
import { useServices } from "../useServices";

// A process that is killed in the foreground reports no background event.
const USE_RECORDING_INTERVAL_MS = 60_000;

/** With biometrics on, `isCovered` is true in the background, and `isLocked` after 5 minutes there. */
export const useAppLock = () => {
  const { screenPrivacy } = useServices();
  const isBiometricEnabled = useSecurityStore((state) => state.isBiometricEnabled);
  const isLocked = useIsAppLocked();
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === "background");

  useEffect(() => {
    let isInUse = AppState.currentState !== "background";
    const intervalId = setInterval(() => isInUse && recordUse(), USE_RECORDING_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", (appState) => {
      // iOS reports "inactive" under a system prompt, which is neither leaving nor returning.
      if (appState === "inactive") return;
      if (!isInUse) lockIfIdle();
      isInUse = appState === "active";
      recordUse();
      setIsInBackground(!isInUse);
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  useEffect(() => {
    if (!isBiometricEnabled) return undefined;
    screenPrivacy.hidePreview();
    return () => {
      screenPrivacy.showPreview();
    };
  }, [isBiometricEnabled, screenPrivacy]);

  return { isLocked, isCovered: isBiometricEnabled && isInBackground };
};
