import { apiUrl } from "../settings";
import { browserSecureStore } from "./browserSecureStore";

/** The services of the browser preview: a stand-in for each adapter that needs a phone. */
export const services = {
  apiUrl,
  secureStore: browserSecureStore,
};
