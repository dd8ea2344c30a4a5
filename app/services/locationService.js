import * as Location from "expo-location";

const MAX_POSITION_AGE_MS = 60_000;
const MAX_POSITION_ERROR_METERS = 100;
const POSITION_TIMEOUT_MS = 10_000;
const WATCH_INTERVAL_MS = 2_000;

/** Converts an expo-location result. iOS reports a heading of -1 when it has none. */
export const toPosition = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  heading: coords.heading >= 0 ? coords.heading : null,
  recordedAt: new Date(timestamp).toISOString(),
});

const getCurrentPosition = () =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within POSITION_TIMEOUT_MS=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });

/** A permission status is "granted", "denied" or "undetermined". A position is `{lat, lng, heading, recordedAt}`. */
export const locationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  /** Resolves to the last known position if it is recent and accurate, and otherwise to a new one. */
  getPosition: async () => {
    const lastKnown = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: MAX_POSITION_ERROR_METERS,
    });
    return toPosition(lastKnown ?? (await getCurrentPosition()));
  },

  /** Calls `onPosition` with each new position, or never if the watch fails. Returns the function that stops it. */
  watchPosition: (onPosition) => {
    const subscriptionPromise = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 },
      (location) => onPosition(toPosition(location)),
    ).catch(() => null);
    return () => subscriptionPromise.then((subscription) => subscription?.remove());
  },
};
