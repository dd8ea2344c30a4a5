/** Delivers no positions, so a driver reports only those of the location service, while the app is open. */
export const createFakeBackgroundLocation = () => {
  const service = {
    isRunning: false,
    startUpdates: async () => {
      service.isRunning = true;
    },
    stopUpdates: async () => {
      service.isRunning = false;
    },
  };
  return service;
};

export const createFakeKeepAwake = () => {
  const activeTags = new Set();
  return {
    activeTags,
    activateTag: async (tag) => activeTags.add(tag),
    deactivateTag: async (tag) => activeTags.delete(tag),
  };
};
