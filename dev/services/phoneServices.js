import { deviceServices } from "../../app/services/deviceServices";
import { apiUrl } from "../settings";

/** The services of a phone in development: the real adapters, except those that need a vendor account. */
export const services = {
  ...deviceServices,
  apiUrl,
};
