import "../../app/tasks/driverLocationTask";

import * as TaskManager from "expo-task-manager";

import { deviceServices } from "../../app/services/deviceServices";
import { buildApiError, buildNetworkError, fakeApi } from "../support";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("../../app/services/deviceServices", () => ({
  deviceServices: {
    apiUrl: "https://api.serba.test",
    backgroundLocation: { stopUpdates: jest.fn() },
    secureStore: { getItem: jest.fn() },
  },
}));

const [[, executeTask]] = TaskManager.defineTask.mock.calls;
const { backgroundLocation, secureStore } = deviceServices;

// The task keeps the time of its last report between tests, so the clock never moves back.
let nowMs = Date.parse("2027-01-11T02:00:00Z");

const runTask = (elapsedMs = 5_000) => {
  nowMs += elapsedMs;
  jest.setSystemTime(nowMs);
  return executeTask({
    data: { locations: [{ timestamp: nowMs, coords: { latitude: -6.2, longitude: 106.8, heading: 90 } }] },
  });
};

beforeEach(() => {
  secureStore.getItem.mockResolvedValue(JSON.stringify({ id: "session", token: "stored-token" }));
  fakeApi.on("sendDriverLocation", null);
});

test("sends the position over HTTP with the stored token while the app is not mounted", async () => {
  await runTask();

  expect(fakeApi.getRequests("sendDriverLocation")).toMatchObject([
    { headers: { Authorization: "Bearer stored-token" }, body: { lat: -6.2, lng: 106.8, heading: 90 } },
  ]);
});

test("limits updates that arrive every second to one report in 5 s", async () => {
  await runTask();
  for (let index = 0; index < 5; index += 1) await runTask(1_000);

  expect(fakeApi.getRequests("sendDriverLocation")).toHaveLength(2);
});

test("stops without sending after a sign-out", async () => {
  secureStore.getItem.mockResolvedValue(null);

  await runTask();

  expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  expect(fakeApi.getRequests("sendDriverLocation")).toEqual([]);
});

test.each([
  [409, "driver_offline"],
  [401, "unauthorized"],
])("stops after a %i %s", async (status, code) => {
  fakeApi.on("sendDriverLocation", buildApiError(status, code));

  await runTask();

  expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
});

test("keeps running after a network error", async () => {
  fakeApi.on("sendDriverLocation", buildNetworkError());

  await runTask();

  expect(backgroundLocation.stopUpdates).not.toHaveBeenCalled();
});
