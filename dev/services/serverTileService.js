/** Loads tiles from the API, so it needs no `assets/map` when the bundle is built. */
export const createServerTileService = (apiUrl) => ({
  loadTileSource: async () => {
    const response = await fetch(`${apiUrl}/map/manifest`);
    if (!response.ok) {
      throw new Error(`GET /map/manifest returned status=${response.status}`);
    }
    return { ...(await response.json()), urlTemplate: `${apiUrl}/map/tiles/{z}/{x}/{y}.png` };
  },
});
