import { tileMapRenderer } from "../../app/components/map/tile/tileMapRenderer";
import { apiUrl } from "../settings";
import { browserSecureStore } from "./browserSecureStore";
import { createFakeBillingService } from "./fakeBillingService";
import { createFakePushService } from "./fakePushService";
import { createServerTileService } from "./serverTileService";
import { simulatedLocationService } from "./simulatedLocationService";

/** The services of the browser preview: a stand-in for each adapter that needs a phone. */
export const services = {
  apiUrl,
  billing: createFakeBillingService(),
  location: simulatedLocationService,
  mapRenderer: tileMapRenderer,
  push: createFakePushService(),
  secureStore: browserSecureStore,
  tiles: createServerTileService(apiUrl),
};
