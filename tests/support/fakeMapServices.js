export const TEST_POSITION = { lat: -6.1767, lng: 106.8306, heading: null, recordedAt: "2027-01-11T02:00:00.000Z" };

export const TEST_TILE_SOURCE = {
  version: "test",
  urlTemplate: "file:///tiles/{z}/{x}/{y}.png",
  bounds: { south: -6.25, west: 106.77, north: -6.14, east: 106.88 },
  center: { lat: -6.195, lng: 106.825 },
  minZoom: 12,
  maxZoom: 16,
  tileSize: 512,
  isSample: false,
};

export const createFakeTileService = () => ({ loadTileSource: async () => TEST_TILE_SOURCE });

/** `promptResult` is the user's answer to the system prompt. `emitPosition` moves the device and notifies watchers. */
export const createFakeLocationService = ({ permission = "granted", promptResult = "granted" } = {}) => {
  const state = { permission, position: TEST_POSITION };
  const listeners = new Set();

  return {
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => {
      if (state.permission === "undetermined") state.permission = promptResult;
      return state.permission;
    }),
    getPosition: async () => state.position,
    watchPosition: (onPosition) => {
      listeners.add(onPosition);
      return () => listeners.delete(onPosition);
    },
    emitPosition: (position) => {
      state.position = position;
      listeners.forEach((onPosition) => onPosition(position));
    },
  };
};
