import { act, waitFor } from "@testing-library/react-native";

import { getDriverPosition, OWN_POSITION_KEY } from "../../app/stores/driverPositionStore";
import { endSession } from "../../app/stores/sessionLifecycle";
import {
  advanceTime,
  buildApiError,
  EmptyScreen,
  fakeApi,
  fakeSocketServer,
  renderScreen,
  setAppState,
} from "../support";
import { TEST_POSITION } from "../support/fakeMapServices";
import { stubDriver } from "./driverModels";
import { renderOnlineDriver } from "./renderDriver";

const listSocketReports = () =>
  fakeSocketServer.receivedMessages.filter(({ type }) => type === "driver:location").map(({ data }) => data);

const createPosition = (second, fields) => ({
  ...TEST_POSITION,
  recordedAt: new Date(Date.parse(TEST_POSITION.recordedAt) + second * 1000).toISOString(),
  ...fields,
});

beforeEach(() => {
  fakeApi.on("sendDriverLocation", null);
});

test("a stationary phone sends its location every 5 s", async () => {
  await renderOnlineDriver();

  for (let index = 0; index < 18; index += 1) await advanceTime(5_000);

  expect(new Set(listSocketReports().map(({ recordedAt }) => recordedAt)).size).toBe(18);
});

test("the socket and HTTP carry the same point", async () => {
  const { location } = await renderOnlineDriver();
  await act(async () => location.emitPosition(createPosition(1, { lat: -6.2, lng: 106.8 })));

  await advanceTime(5_000);
  fakeSocketServer.isAvailable = false;
  await fakeSocketServer.closeConnections();
  await advanceTime(5_000);

  expect(listSocketReports()).toMatchObject([{ lat: -6.2, lng: 106.8 }]);
  expect(fakeApi.getRequests("sendDriverLocation")).toMatchObject([{ body: { lat: -6.2, lng: 106.8 } }]);
});

test("a position that arrives after a later one is ignored", async () => {
  const { location } = await renderOnlineDriver();

  await act(async () => {
    location.emitPosition(createPosition(10, { lat: -6.21 }));
    location.emitPosition(createPosition(5, { lat: -6.205 }));
  });
  await advanceTime(5_000);
  await act(async () => location.emitPosition(createPosition(15, { lat: -6.215 })));
  await advanceTime(5_000);

  expect(listSocketReports().map(({ lat }) => lat)).toEqual([-6.21, -6.215]);
});

test("a phone without GPS stops sending its last position after a minute", async () => {
  const { location } = await renderOnlineDriver();
  await waitFor(() => expect(getDriverPosition(OWN_POSITION_KEY)).toBeDefined());
  location.getPosition = () => Promise.reject(new Error("Location services are disabled"));

  for (let index = 0; index < 13; index += 1) await advanceTime(5_000);
  const reportCount = listSocketReports().length;
  await advanceTime(15_000);

  expect(listSocketReports()).toHaveLength(reportCount);
});

test("an offline driver sends nothing", async () => {
  stubDriver();
  const { services } = await renderScreen(EmptyScreen);

  await advanceTime(15_000);

  expect([listSocketReports(), fakeApi.getRequests("sendDriverLocation")]).toEqual([[], []]);
  expect(services.backgroundLocation.isRunning).toBe(false);
});

test("reports stop when the server answers that the driver is offline", async () => {
  const { backgroundLocation } = await renderOnlineDriver();
  await setAppState("background");
  stubDriver();
  fakeApi.on("sendDriverLocation", buildApiError(409, "driver_offline"));

  await advanceTime(5_000);
  await waitFor(() => expect(backgroundLocation.isRunning).toBe(false));
  await advanceTime(15_000);

  expect(fakeApi.getRequests("sendDriverLocation")).toHaveLength(1);
});

test("signing out stops the background updates", async () => {
  const { backgroundLocation, secureStore } = await renderOnlineDriver();

  await act(() => endSession(secureStore));

  expect(backgroundLocation.isRunning).toBe(false);
});
