/** Delivers no positions, so a driver reports only those of the location service, while the app is open. */
export const createFakeBackgroundLocation = () => {
  const service = {
    isRunning: false,
    start: async () => {
      service.isRunning = true;
    },
    stop: async () => {
      service.isRunning = false;
    },
  };
  return service;
};

export const createFakeKeepAwake = () => {
  const activeTags = new Set();
  return {
    activeTags,
    activate: async (tag) => activeTags.add(tag),
    deactivate: async (tag) => activeTags.delete(tag),
  };
};
