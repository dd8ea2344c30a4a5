import { DRAWER_ROUTE_NAME } from "../../navigation/navigationRef";

/** Leaves only Home beneath Tracking, so that Back never returns to a booking form. */
export const openTracking = (navigation, orderId) =>
  navigation.reset({ index: 1, routes: [{ name: DRAWER_ROUTE_NAME }, { name: "Tracking", params: { orderId } }] });
