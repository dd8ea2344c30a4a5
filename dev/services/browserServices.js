import { tileMapRenderer } from "../../app/components/map/tile/tileMapRenderer";
import { apiUrl } from "../settings";
import { browserSecureStore } from "./browserSecureStore";
import { createServerTileService } from "./serverTileService";
import { simulatedLocationService } from "./simulatedLocationService";

/** The services of the browser preview: a stand-in for each adapter that needs a phone. */
export const services = {
  apiUrl,
  location: simulatedLocationService,
  mapRenderer: tileMapRenderer,
  secureStore: browserSecureStore,
  tiles: createServerTileService(apiUrl),
};
