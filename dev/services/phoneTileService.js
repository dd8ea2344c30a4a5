import { createTileService } from "../../app/services/tileService";
import { createServerTileService } from "./serverTileService";

// On a fresh clone Metro starts before the server has built the map, and a plain import of these files would fail.
const mapAssets = require.context("../../assets", true, /^\.\/map\/(tiles\.zip|manifest\.json)$/);

/** Uses the bundled tiles, as a release does, or the API's until they are built. */
export const createPhoneTileService = (apiUrl) =>
  mapAssets.keys().length === 2
    ? createTileService({ archiveModule: mapAssets("./map/tiles.zip"), manifest: mapAssets("./map/manifest.json") })
    : createServerTileService(apiUrl);
