import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import Map from "../../app/components/map/Map";
import { advanceTime, renderScreen } from "../support";
import { tileHarness } from "./rendererHarnesses";

jest.mock("react-native-maps", () => require("./fakeReactNativeMaps"));

const MARKERS = [
  { type: "pickup", location: { lat: -6.1767, lng: 106.8306 } },
  { type: "dropoff", location: { lat: -6.1951, lng: 106.8209 } },
];
const ANIMATION_MS = 1_000;

const MapTestScreen = () => <Map markers={MARKERS} />;

const getPickupPoint = () => tileHarness.getMarkerPoint("Pickup point");
const getMarkerGap = () => tileHarness.getMarkerPoint("Drop-off point").y - getPickupPoint().y;

const performGesture = async (testId, events) => {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(ANIMATION_MS);
};

const pinchMap = (scale, { x, y }) =>
  performGesture(
    "map-pinch",
    [1, 1, scale, scale].map((currentScale) => ({ scale: currentScale, focalX: x, focalY: y })),
  );

beforeEach(async () => {
  await renderScreen(MapTestScreen);
  await advanceTime(ANIMATION_MS);
});

test("a double tap doubles the scale", async () => {
  const initialGap = getMarkerGap();

  await performGesture("map-double-tap", [getPickupPoint()]);

  expect(getMarkerGap()).toBeCloseTo(initialGap * 2, 0);
});

test("a pinch keeps the point between the fingers in place", async () => {
  const initialPoint = getPickupPoint();
  const initialGap = getMarkerGap();

  await pinchMap(0.5, initialPoint);

  expect(getMarkerGap()).toBeCloseTo(initialGap / 2, 0);
  expect(getPickupPoint().y).toBeCloseTo(initialPoint.y, 0);
});

test("zooming out loads the tiles of a lower zoom level", async () => {
  await pinchMap(0.25, getPickupPoint());

  expect(screen.getAllByTestId("map-tile").at(-1).props.source.uri).toMatch(/^file:\/\/\/tiles\/14\//);
});
