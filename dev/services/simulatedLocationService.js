const WATCH_INTERVAL_MS = 1_000;

// In front of Gambir station, which lies inside the sample map and inside any extract of Jakarta.
const DEFAULT_STATE = { permission: "granted", lat: -6.1767, lng: 106.8306, heading: null };

// The state is a global so that end-to-end tests can set it, also before the app starts.
const getState = () => ({ ...DEFAULT_STATE, ...globalThis.simulatedLocation });

/** Merges any of `{permission, lat, lng, heading}` into the simulated state. */
const setSimulatedLocation = (changes) => {
  globalThis.simulatedLocation = { ...globalThis.simulatedLocation, ...changes };
};

const readPosition = () => {
  const { lat, lng, heading } = getState();
  return { lat, lng, heading, recordedAt: new Date().toISOString() };
};

export const simulatedLocationService = {
  getPermission: async () => getState().permission,

  requestPermission: async () => {
    if (getState().permission === "undetermined") {
      setSimulatedLocation({ permission: "granted" });
    }
    return getState().permission;
  },

  getPosition: async () => readPosition(),

  watchPosition: (onPosition) => {
    const intervalId = setInterval(() => onPosition(readPosition()), WATCH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};
