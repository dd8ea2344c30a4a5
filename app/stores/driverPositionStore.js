import { createUserStore } from "./createUserStore";

/** The key of the signed-in driver's own position. An assigned driver's position is keyed by the order id. */
export const OWN_POSITION_KEY = "own";

export const useDriverPositionStore = createUserStore(() => ({ positions: {} }));

export const getDriverPosition = (positionKey) => useDriverPositionStore.getState().positions[positionKey];

/** Stores `{lat, lng, heading, recordedAt}` and adds `receivedAt`, unless a later position is already stored. */
export const setDriverPosition = (positionKey, position) => {
  const storedPosition = getDriverPosition(positionKey);
  if (storedPosition && Date.parse(position.recordedAt) < Date.parse(storedPosition.recordedAt)) {
    return;
  }
  useDriverPositionStore.setState(({ positions }) => ({
    positions: { ...positions, [positionKey]: { receivedAt: Date.now(), ...position } },
  }));
};

export const useDriverPosition = (positionKey) => useDriverPositionStore(({ positions }) => positions[positionKey]);
