import { billingService } from "./billingService";
import { locationService } from "./locationService";
import { pushService } from "./pushService";
import { secureStore } from "./secureStore";

/** The API address and the device adapters that the app reads through useServices(). */
export const deviceServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  billing: billingService,
  location: locationService,
  push: pushService,
  secureStore,
};
