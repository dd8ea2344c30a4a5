import * as Location from "expo-location";

import { locationService } from "../../app/services/locationService";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const createLocation = (coords) => ({ coords: { latitude: -6.2, longitude: 106.8, ...coords }, timestamp: 0 });

test("uses the last known position when there is one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(createLocation({ heading: 90 }));

  const position = await locationService.getPosition();

  expect(position).toEqual({ lat: -6.2, lng: 106.8, heading: 90, recordedAt: "1970-01-01T00:00:00.000Z" });
});

test("reports the heading -1 as null", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(createLocation({ heading: -1 }));

  const position = await locationService.getPosition();

  expect(position.heading).toBeNull();
});

test("rejects when no position arrives within the timeout", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const errorPromise = locationService.getPosition().catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await errorPromise).message).toMatch(/POSITION_TIMEOUT_MS/);
});

test("stops a watch that was cancelled before it started", async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);

  await locationService.watchPosition(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
