import { locationService } from "./locationService";
import { secureStore } from "./secureStore";

/** The API address and the device adapters that the app reads through useServices(). */
export const deviceServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  location: locationService,
  secureStore,
};
