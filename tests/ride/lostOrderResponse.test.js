import { act, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../app/navigation/navigationRef";
import { getCurrentUserStorage } from "../../app/stores/userStorage";
import { buildModel, fakeApi, fakeSocketServer, getCurrentRoute, renderApp } from "../support";
import { buildOrder } from "../support/buildOrder";

const CREATED_ORDER = buildOrder("searching");
const OPTION = buildModel("QuoteOption", {
  vehicle: "motorcycle",
  total: 20_000,
  expiresInSeconds: 300,
  polyline: CREATED_ORDER.polyline,
});

/** Opens the booking form after an order whose response was lost has reached `status`. */
const openBookingForm = async (status) => {
  fakeApi.on("createRideQuote", { options: [OPTION] });
  fakeApi.on("getStoredResponse", { statusCode: 201, body: CREATED_ORDER });
  await renderApp();
  const record = JSON.stringify({ key: "lost-response-key", sentAt: Date.now() });
  await getCurrentUserStorage().setItem("idempotency:order:ride", record);
  await fakeSocketServer.waitForConnection();
  await fakeSocketServer.emit("order:status", buildOrder(status));

  const { pickup, dropoff } = CREATED_ORDER;
  await act(async () => navigationRef.navigate("RideBooking", { pickup, dropoff }));
  await waitFor(() => expect(fakeApi.getRequests("getStoredResponse")).toHaveLength(1));
};

test("the form opens Tracking while that order is active", async () => {
  await openBookingForm("accepted");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Tracking"));
});

test("the form takes a new booking once that order has ended", async () => {
  await openBookingForm("completed");

  expect(await screen.findByRole("button", { name: "Book bike, Rp20.000", disabled: false })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("RideBooking");
});
