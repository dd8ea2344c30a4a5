import { screen, waitFor } from "@testing-library/react-native";

import {
  advanceTime,
  buildApiError,
  buildNetworkError,
  fakeApi,
  fakeSocketServer,
  getCurrentRoute,
  pressButton,
  setAppState,
} from "../support";
import { buildJob, buildOffer, ONLINE_FIELDS, stubDriver } from "./driverModels";
import { renderOnlineDriver } from "./renderDriver";

const emitOffer = async (fields) => {
  await fakeSocketServer.emit("order:offer", buildOffer(fields));
  return screen.findByTestId("offer-card");
};

const waitForCardToClose = () => waitFor(() => expect(screen.queryByTestId("offer-card")).toBeNull());

beforeEach(() => fakeApi.on("getOffer", { offer: null }));

test("shows the fare, the earning and the pickup distance over another screen", async () => {
  await renderOnlineDriver();

  expect(await emitOffer()).toHaveTextContent(/Rp20\.000.*You earn Rp16\.000.*1\.2 km from you/);
});

test("a cash food offer shows the amount to advance", async () => {
  await renderOnlineDriver();

  await emitOffer({ kind: "food", paymentMethod: "cash", cashToAdvance: 50_000, cashToCollect: 58_000 });

  expect(screen.getByText("Pay the restaurant Rp50.000 first")).toBeOnTheScreen();
});

test("accepting opens Driver mode", async () => {
  await renderOnlineDriver();
  await emitOffer();
  fakeApi.on("acceptOffer", buildJob("accepted"));

  await pressButton("Accept");

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ params: { screen: "DriverMode" } }));
});

test("declining closes the card and tells the server", async () => {
  await renderOnlineDriver();
  await emitOffer();

  await pressButton("Decline");

  await waitForCardToClose();
  expect(fakeApi.getRequests("declineOffer")).toHaveLength(1);
});

test("accepting a stale offer closes the card with the reason", async () => {
  await renderOnlineDriver();
  await emitOffer();
  fakeApi.on("acceptOffer", buildApiError(409, "offer_closed"));

  await pressButton("Accept");

  await waitForCardToClose();
  expect(await screen.findByText("That order is no longer available.")).toBeOnTheScreen();
});

test("a lost response to Accept still opens the job", async () => {
  await renderOnlineDriver();
  await emitOffer();
  fakeApi.on("acceptOffer", buildNetworkError());
  stubDriver({ ...ONLINE_FIELDS, activeJob: buildJob("accepted") });

  await pressButton("Accept");

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ params: { screen: "DriverMode" } }));
});

test("the card closes at the deadline without an event", async () => {
  await renderOnlineDriver();
  await emitOffer({ expiresInSeconds: 4 });

  await advanceTime(4_250);
  // The effect that closes the offer notifies the card through a zero-delay timer.
  await advanceTime(0);

  expect(screen.queryByTestId("offer-card")).toBeNull();
});

test("an offer that was missed appears after a reconnect", async () => {
  await renderOnlineDriver();
  await setAppState("background");
  fakeApi.on("getOffer", { offer: buildOffer() });

  await setAppState("active");

  expect(await screen.findByTestId("offer-card")).toBeOnTheScreen();
});

test("an offer in the background adds no local notification to the server's push", async () => {
  fakeApi.on("registerPushToken");
  const services = await renderOnlineDriver();
  await waitFor(() => expect(fakeApi.getRequests("registerPushToken")).not.toEqual([]));
  await setAppState("background");

  await emitOffer();

  expect(services.push.localNotifications).toEqual([]);
});

test("an offer in the background shows one local notification when push is not registered", async () => {
  fakeApi.on("registerPushToken", buildNetworkError());
  const services = await renderOnlineDriver();
  await setAppState("background");

  await emitOffer();

  expect(services.push.localNotifications).toMatchObject([{ title: "New order, Rp20.000", channel: "offers" }]);
});
