import { selectMapRenderer } from "../../app/components/map/selectMapRenderer";
import { deviceServices } from "../../app/services/deviceServices";
import { apiUrl } from "../settings";
import { createFakeBillingService } from "./fakeBillingService";
import { createFakeBackgroundLocation } from "./fakeDriverServices";
import { createFakePushService } from "./fakePushService";
import { createPhoneTileService } from "./phoneTileService";
import { simulatedLocationService } from "./simulatedLocationService";

/** The services of a phone in development: the real adapters, except those that need a vendor account. */
export const services = {
  ...deviceServices,
  apiUrl,
  // The real task would report the phone's own position in place of the simulated one.
  backgroundLocation: createFakeBackgroundLocation(),
  billing: createFakeBillingService(),
  // The permission is the phone's own; the position is simulated, so that it lies inside the sample map.
  location: {
    ...deviceServices.location,
    getPosition: simulatedLocationService.getPosition,
    watchPosition: simulatedLocationService.watchPosition,
  },
  mapRenderer: selectMapRenderer(),
  push: createFakePushService(),
  tiles: createPhoneTileService(apiUrl),
};
