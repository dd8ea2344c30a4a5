import * as Location from "expo-location";

import { LOCATION_INTERVAL_MS } from "../constants/driverLocation";
import { colors } from "../constants/theme";

export const LOCATION_TASK_NAME = "driver-location";

/** Delivers positions to app/tasks/driverLocationTask.js, also while the app is in the background or closed. */
export const backgroundLocationService = {
  /** Android rejects this call while the app is in the background. A repeat replaces the options. */
  startUpdates: ({ notificationTitle, notificationBody }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: LOCATION_INTERVAL_MS,
      // These two options keep the updates running while the phone does not move.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle, notificationBody, notificationColor: colors.brand },
    }),

  stopUpdates: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
