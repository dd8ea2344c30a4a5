import { createUserStore } from "./createUserStore";

/** The key of the signed-in driver's own position. An assigned driver's position is keyed by the order id. */
export const OWN_POSITION_KEY = "own";

export const useDriverPositionStore = createUserStore(() => ({ positions: {} }));

export const getDriverPosition = (positionKey) => useDriverPositionStore.getState().positions[positionKey];

/**
 * Stores `{lat, lng, heading, recordedAt}`, unless a later position is already stored. It adds `receivedAt`, and
 * `intervalMs`, the time between the previous position and this one.
 */
export const setDriverPosition = (positionKey, position) => {
  const storedPosition = getDriverPosition(positionKey);
  const intervalMs = storedPosition ? Date.parse(position.recordedAt) - Date.parse(storedPosition.recordedAt) : 0;
  if (intervalMs < 0) return;
  useDriverPositionStore.setState(({ positions }) => ({
    positions: { ...positions, [positionKey]: { receivedAt: Date.now(), intervalMs, ...position } },
  }));
};

export const useDriverPosition = (positionKey) => useDriverPositionStore(({ positions }) => positions[positionKey]);
