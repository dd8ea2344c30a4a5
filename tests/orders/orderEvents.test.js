import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import HomeScreen from "../../app/screens/home/HomeScreen";
import { fakeApi, fakeSocketServer, getCurrentRoute, pressButton, renderApp, renderScreen } from "../support";
import { buildDriverLocation, buildOrder, ORDER_ID } from "../support/buildOrder";

const findCards = (name) => screen.findAllByRole("button", { name });

const renderHome = async (orders) => {
  fakeApi.on("listOrders", { items: orders });
  await renderScreen(HomeScreen);
  await fakeSocketServer.waitForConnection();
};

test("an event that is older than the response leaves one card at the newer version", async () => {
  await renderHome([buildOrder("picked_up")]);
  await findCards(/Heading to your destination/);

  await fakeSocketServer.emit("order:status", buildOrder("accepted"));

  expect(await findCards(/B 3821 KQZ/)).toHaveLength(1);
  expect(screen.queryByText("Budi is on the way")).toBeNull();
});

test("a response that is older than the event leaves one card at the newer version", async () => {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  fakeApi.on("listOrders", () => response);
  await renderScreen(HomeScreen);
  await fakeSocketServer.emit("order:status", buildOrder("picked_up"));

  await act(async () => resolveResponse({ items: [buildOrder("searching")] }));

  expect(await findCards(/Heading to your destination/)).toHaveLength(1);
  expect(screen.queryByText("Finding you a driver")).toBeNull();
});

test("a card shows the arrival time and the plate", async () => {
  await renderHome([buildOrder("accepted", { driverLocation: buildDriverLocation(0) })]);

  expect(await screen.findByText("Arrives in 3 min · B 3821 KQZ")).toBeOnTheScreen();
});

test("the user's job as a driver is neither a card nor a toast", async () => {
  await renderHome([]);

  await fakeSocketServer.emit("order:status", buildOrder("accepted", { role: "driver" }));

  expect(screen.queryByText("Budi is on the way")).toBeNull();
});

test("a status change outside Tracking shows a toast that opens it", async () => {
  await renderHome([buildOrder("accepted")]);

  await fakeSocketServer.emit("order:status", buildOrder("arrived_pickup"));
  fireEvent.press(await screen.findByRole("alert", { name: /Budi has arrived/ }));

  expect(getCurrentRoute()).toMatchObject({ name: "Tracking", params: { orderId: ORDER_ID } });
});

test("a status change on Tracking is announced without a toast", async () => {
  fakeApi.on("getOrder", buildOrder("picked_up", { paymentMethod: "cash" }));
  await renderApp({ route: { name: "Tracking", params: { orderId: ORDER_ID } } });

  await fakeSocketServer.emit("order:status", buildOrder("delivered", { paymentMethod: "cash" }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("You've arrived");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("an order that ended stays on Home until its outcome is opened", async () => {
  fakeApi.on("listOrders", { items: [buildOrder("searching")] });
  await renderApp();
  await findCards(/Finding you a driver/);
  await fakeSocketServer.emit("order:status", buildOrder("no_driver"));

  await pressButton(/No driver available/);
  await pressButton("Back to Home");

  expect(screen.queryByRole("button", { name: /No driver available/ })).toBeNull();
});
