import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { LOCATION_INTERVAL_MS } from "../../constants/driverLocation";
import { useDriverModeStore } from "../../stores/driverModeStore";
import { OWN_POSITION_KEY, setDriverPosition } from "../../stores/driverPositionStore";
import { getOwnPositionAgeMs, MAX_POSITION_AGE_MS, reportOwnPosition } from "../../stores/locationReporter";
import { getSession } from "../../stores/sessionStore";
import { useLocationPermission } from "../places/useLocationPermission";
import { useServices } from "../useServices";
import { refetchDriver } from "./driverCache";

const storePosition = (position) => setDriverPosition(OWN_POSITION_KEY, position);

const startReportTimer = (location, queryClient) => {
  const reportPosition = async () => {
    const ageMs = getOwnPositionAgeMs();
    // A parked phone and one without GPS both deliver no updates. Only the parked one answers a request.
    if (ageMs > MAX_POSITION_AGE_MS / 2) {
      location.getPosition().then(storePosition, () => useDriverModeStore.setState({ isPositionLost: true }));
    } else {
      useDriverModeStore.setState({ isPositionLost: false });
    }
    const { isOffline } = await reportOwnPosition();
    if (isOffline) refetchDriver(queryClient);
  };

  const stopWatching = location.watchPosition(storePosition);
  const timer = setInterval(reportPosition, LOCATION_INTERVAL_MS);
  reportPosition();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
};

const startBackgroundUpdates = (backgroundLocation, notification) => {
  const startIfFocused = async () => {
    if (!focusManager.isFocused()) return;
    const [{ status }] = await Promise.allSettled([backgroundLocation.startUpdates(notification)]);
    useDriverModeStore.setState({ isBackgroundUnavailable: status === "rejected" });
  };
  startIfFocused();
  return focusManager.subscribe(startIfFocused);
};

/** Sends the driver's position every LOCATION_INTERVAL_MS while `isOnline`, in the foreground and the background. */
export const useLocationReporting = (isOnline) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { location, backgroundLocation } = useServices();
  const isReporting = useLocationPermission().status === "granted" && isOnline;

  useEffect(
    () => (isReporting ? startReportTimer(location, queryClient) : undefined),
    [isReporting, location, queryClient],
  );

  useEffect(() => {
    if (!isReporting) return undefined;
    return startBackgroundUpdates(backgroundLocation, {
      notificationTitle: t("driver.background.title"),
      notificationBody: t("driver.background.message"),
    });
  }, [isReporting, backgroundLocation, t]);

  useEffect(() => {
    if (!isOnline) backgroundLocation.stopUpdates();
    // Android also unmounts the app when it is swiped away, and the updates must outlive that.
    return () => {
      if (!getSession()) backgroundLocation.stopUpdates();
    };
  }, [isOnline, backgroundLocation]);
};
