import { screen, waitFor } from "@testing-library/react-native";

import { buildApiError, fakeApi, fakeSocketServer, pressButton, pressRadio, renderApp, setSwitch } from "../support";
import { FOOD_FIELDS, PARCEL_FIELDS } from "../support/buildOrder";
import { createFakeLocationService, TEST_POSITION } from "../support/fakeMapServices";
import { buildDriver, buildJob, ONLINE_FIELDS, stubDriver } from "./driverModels";
import { renderJob } from "./renderDriver";

const ROUTE = { name: "DriverMode" };

test("goes online with the chosen services and the phone's position", async () => {
  stubDriver();
  fakeApi.on("setAvailability", buildDriver(ONLINE_FIELDS));
  await renderApp({ route: ROUTE });

  await pressButton("Parcel");
  await setSwitch("Online", true);

  expect(await screen.findByText("Waiting for orders")).toBeOnTheScreen();
  const { lat, lng } = TEST_POSITION;
  expect(fakeApi.getRequests("setAvailability")).toMatchObject([
    { body: { online: true, vehicle: "motorcycle", services: ["ride", "food"], lat, lng } },
  ]);
});

test("does not go online without location access", async () => {
  stubDriver();
  await renderApp({ route: ROUTE, services: { location: createFakeLocationService({ permission: "denied" }) } });

  await setSwitch("Online", true);
  await pressButton("Not now");

  expect(await screen.findByText(/You need location to go online/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("setAvailability")).toEqual([]);
});

test("keeps the screen on until the job ends", async () => {
  const { keepAwake } = await renderJob("picked_up");
  expect(keepAwake.activeTags.size).toBe(1);
  stubDriver(ONLINE_FIELDS);
  fakeApi.on("setJobStatus", buildJob("completed"));

  await pressButton("Finish trip");

  expect(await screen.findByText("You earned Rp16.000")).toBeOnTheScreen();
  expect(keepAwake.activeTags.size).toBe(0);
});

test("a double tap sets one status", async () => {
  await renderJob("accepted");
  fakeApi.on("setJobStatus", buildJob("arrived_pickup"));

  await pressButton("I've arrived");
  await pressButton("Start trip");

  expect(fakeApi.getRequests("setJobStatus")).toHaveLength(1);
});

test("far from the stop, the status is sent again with a reason", async () => {
  await renderJob("accepted");
  fakeApi.on("setJobStatus", buildApiError(409, "too_far_from_stop", { distanceMeters: 820 }));

  await pressButton("I've arrived");
  await pressRadio(/The map pin is wrong/);
  await pressButton("Continue anyway");

  expect(fakeApi.getRequests("setJobStatus").at(-1).body).toEqual({
    status: "arrived_pickup",
    overrideReason: "The map pin is wrong",
  });
});

test("cancels with a reason", async () => {
  await renderJob("accepted");
  stubDriver(ONLINE_FIELDS);
  fakeApi.on("cancelJob", null);

  await pressButton("Cancel order");
  await pressRadio(/My vehicle has a problem/);
  await pressButton("Yes, cancel");

  expect(await screen.findByText("Order reassigned")).toBeOnTheScreen();
  expect(fakeApi.getRequests("cancelJob")).toMatchObject([{ body: { reason: "My vehicle has a problem" } }]);
});

test("reports a problem after the pickup", async () => {
  await renderJob("picked_up", PARCEL_FIELDS);

  await pressButton("Report a problem");
  await pressRadio(/The recipient isn't there/);
  await pressButton("Send report");

  expect(fakeApi.getRequests("reportJobProblem")).toMatchObject([{ body: { problem: "recipient_absent" } }]);
});

test("offers the no-show report only after the waiting time", async () => {
  await renderJob("arrived_pickup", { job: { noShowInSeconds: 600 } });
  expect(screen.queryByRole("button", { name: "Customer didn't show up" })).toBeNull();

  await fakeSocketServer.emit("order:status", buildJob("arrived_pickup", { job: { noShowInSeconds: 0 } }));

  expect(await screen.findByRole("button", { name: "Customer didn't show up" })).toBeOnTheScreen();
});

test("the customer's cancellation ends the job", async () => {
  await renderJob("accepted");
  stubDriver(ONLINE_FIELDS);

  await fakeSocketServer.emit("order:status", buildJob("cancelled", { version: 3, cancelCause: "customer" }));

  expect(await screen.findByText("Order cancelled")).toBeOnTheScreen();
});

test("a cancellation shows no toast above its own card", async () => {
  await renderJob("accepted");
  stubDriver(ONLINE_FIELDS);

  await fakeSocketServer.emit("order:status", buildJob("cancelled", { version: 3, cancelCause: "customer" }));

  await screen.findByText("Order cancelled");
  expect(screen.queryByText("The order was cancelled.")).not.toBeOnTheScreen();
});

test("an older event does not move the job back", async () => {
  await renderJob("picked_up");

  await fakeSocketServer.emit("order:status", buildJob("accepted"));

  expect(screen.getByRole("button", { name: "Finish trip" })).toBeOnTheScreen();
});

test("shows when the food becomes ready", async () => {
  await renderJob("accepted", FOOD_FIELDS);

  await fakeSocketServer.emit("order:status", buildJob("accepted", { ...FOOD_FIELDS, restaurantStatus: "ready" }));

  await waitFor(() => expect(screen.queryByText("The restaurant is still preparing the food.")).toBeNull());
  expect(screen.getAllByText("The food is ready for pickup.")).not.toHaveLength(0);
});

test("hands the next stop to the navigation app", async () => {
  const { externalApps } = await renderJob("picked_up");

  await pressButton("Open in navigation app");

  expect(externalApps.openDirections).toHaveBeenCalledWith(buildJob("picked_up").dropoff, "motorcycle");
});

test("calls a parcel's recipient after the pickup", async () => {
  const { externalApps } = await renderJob("picked_up", PARCEL_FIELDS);

  await pressButton("Call Dewi Lestari");

  expect(externalApps.dialPhone).toHaveBeenCalledWith("+6281234567890");
});
