import { showToast } from "../../app/stores/toastStore";

/** Shows a toast in place of the app that a phone would open. */
export const browserExternalAppsService = {
  openDirections: async ({ lat, lng }) => showToast({ message: `A phone would navigate to ${lat}, ${lng}.` }),
  dialPhone: async (phone) => showToast({ message: `A phone would dial ${phone}.` }),
};
