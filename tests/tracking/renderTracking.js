import { screen } from "@testing-library/react-native";

import TrackingScreen from "../../app/screens/tracking/TrackingScreen";
import { fakeApi, fakeSocketServer, renderScreen } from "../support";

/** Renders Tracking with `order` loaded and the socket connected. */
export const renderTracking = async (order, options) => {
  fakeApi.on("getOrder", order);
  const app = await renderScreen(TrackingScreen, { params: { orderId: order.id }, ...options });
  await fakeSocketServer.waitForConnection();
  await screen.findByRole("button", { name: "View order details" });
  return app;
};
