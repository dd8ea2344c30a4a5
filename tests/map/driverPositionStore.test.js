import { getDriverPosition, setDriverPosition } from "../../app/stores/driverPositionStore";

const createPosition = (second) => ({
  lat: -6.2,
  lng: 106.8 + second,
  recordedAt: new Date(second * 1000).toISOString(),
});

test("ignores a position that was recorded before the stored one", () => {
  setDriverPosition("order-1", createPosition(10));

  setDriverPosition("order-1", createPosition(5));

  expect(getDriverPosition("order-1")).toMatchObject(createPosition(10));
});

test("keeps the positions of two orders apart", () => {
  setDriverPosition("order-2", createPosition(10));

  setDriverPosition("order-3", createPosition(15));

  expect(getDriverPosition("order-2")).toMatchObject(createPosition(10));
});
