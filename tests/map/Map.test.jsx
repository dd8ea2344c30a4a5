import polylineCodec from "@mapbox/polyline";
import { act, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import Map from "../../app/components/map/Map";
import { MapInsetsContext } from "../../app/components/map/MapInsetsContext";
import { setDriverPosition } from "../../app/stores/driverPositionStore";
import { advanceTime, pressButton, renderScreen } from "../support";
import { TEST_TILE_SOURCE } from "../support/fakeMapServices";
import { nativeHarness, tileHarness, VIEWPORT } from "./rendererHarnesses";

jest.mock("react-native-maps", () => require("./fakeReactNativeMaps"));

const PICKUP = { lat: -6.1767, lng: 106.8306 };
const DROPOFF = { lat: -6.1951, lng: 106.8209 };
const MARKERS = [
  { type: "pickup", location: PICKUP },
  { type: "dropoff", location: DROPOFF },
];
const DRIVER = { positionKey: "order-1", vehicle: "car" };
const ANIMATION_MS = 5_000;

const moveDriver = async (position) => {
  await act(async () => setDriverPosition(DRIVER.positionKey, { recordedAt: new Date().toISOString(), ...position }));
  await advanceTime(ANIMATION_MS);
};

describe.each([tileHarness, nativeHarness])("$name", ({ renderer, getMarkerPoint, getTileUrl, pan }) => {
  const renderMap = async (props, { sheetHeight = 0, services } = {}) => {
    const insets = { top: 0, bottom: sheetHeight, controlsBottom: sheetHeight };
    const MapTestScreen = () => (
      <MapInsetsContext value={insets}>
        <Map {...props} />
      </MapInsetsContext>
    );
    await renderScreen(MapTestScreen, { services: { mapRenderer: renderer, ...services } });
    await advanceTime(ANIMATION_MS);
  };

  const panMap = async (translationX) => {
    await pan(translationX);
    await advanceTime(ANIMATION_MS);
  };

  test("draws the tiles of the tile service", async () => {
    await renderMap({});

    expect(getTileUrl()).toMatch(/^file:\/\/\/tiles\/.+\.png$/);
  });

  test("shows the attribution", async () => {
    await renderMap({});

    expect(screen.getByText("© OpenStreetMap contributors")).toBeOnTheScreen();
  });

  test("draws a route as a casing and a line", async () => {
    const polyline = polylineCodec.encode([PICKUP, DROPOFF].map(({ lat, lng }) => [lat, lng]));

    await renderMap({ polyline });

    expect(screen.getAllByTestId("map-route")).toHaveLength(2);
  });

  test("fits the markers between the top margin and the sheet", async () => {
    await renderMap({ markers: MARKERS }, { sheetHeight: 1_000 });

    expect(getMarkerPoint("Pickup point").y).toBeCloseTo(48, 0);
    expect(getMarkerPoint("Drop-off point").y).toBeCloseTo(VIEWPORT.height - 1_000 - 28, 0);
  });

  test("a pan moves the markers with the map", async () => {
    await renderMap({ markers: MARKERS });
    const { x } = getMarkerPoint("Pickup point");

    await panMap(-100);

    expect(getMarkerPoint("Pickup point").x).toBeCloseTo(x - 100, 0);
  });

  test("the recenter button undoes a pan", async () => {
    await renderMap({ markers: MARKERS });
    const { x } = getMarkerPoint("Pickup point");
    await panMap(-100);

    await pressButton("Recenter map");
    await advanceTime(ANIMATION_MS);

    expect(getMarkerPoint("Pickup point").x).toBeCloseTo(x, 0);
  });

  test("the driver marker moves to each new position", async () => {
    await renderMap({ markers: MARKERS, driver: DRIVER });
    await moveDriver(PICKUP);

    await moveDriver(DROPOFF);

    expect(getMarkerPoint("Driver's position").y).toBeCloseTo(getMarkerPoint("Drop-off point").y, 0);
  });

  test("the driver marker turns the short way to its heading", async () => {
    await renderMap({ driver: DRIVER });
    await moveDriver({ ...PICKUP, heading: 10 });

    await moveDriver({ ...PICKUP, heading: 350 });

    expect(getAnimatedStyle(screen.getByTestId("driver-heading")).transform).toEqual([{ rotate: "-10deg" }]);
  });

  test("a stale driver marker says that it is the last known position", async () => {
    await renderMap({ driver: { ...DRIVER, isStale: true } });

    await moveDriver(PICKUP);

    expect(screen.getByLabelText("Driver's last known position")).toBeOnTheScreen();
  });

  test("the marker follows positions that arrive every second", async () => {
    await renderMap({ markers: MARKERS, driver: DRIVER });
    await moveDriver({ ...PICKUP, recordedAt: "2027-01-11T03:00:00Z" });

    await act(async () => setDriverPosition(DRIVER.positionKey, { ...DROPOFF, recordedAt: "2027-01-11T03:00:01Z" }));
    await advanceTime(1_100);

    expect(getMarkerPoint("Driver's position").y).toBeCloseTo(getMarkerPoint("Drop-off point").y, 0);
  });

  test("the camera follows a driver who leaves the view", async () => {
    await renderMap({ driver: DRIVER });
    await moveDriver(PICKUP);

    await moveDriver(DROPOFF);

    expect(getMarkerPoint("Driver's position").x).toBeCloseTo(VIEWPORT.width / 2, 0);
  });

  test("the camera stays where the user panned it while the driver moves", async () => {
    await renderMap({ markers: MARKERS, driver: DRIVER });
    await panMap(-100);
    const { x } = getMarkerPoint("Pickup point");

    await moveDriver({ lat: -6.24, lng: 106.87 });

    expect(getMarkerPoint("Pickup point").x).toBeCloseTo(x, 0);
  });

  test("a driver position does not render the map surface again", async () => {
    const Surface = jest.fn(renderer.Surface);
    await renderMap({ markers: MARKERS, driver: DRIVER }, { services: { mapRenderer: { ...renderer, Surface } } });
    Surface.mockClear();

    await moveDriver(PICKUP);

    expect(Surface).not.toHaveBeenCalled();
  });

  test("the center pin reports the location under it after a pan", async () => {
    const centerPin = { type: "pickup", onMoveStart: jest.fn(), onMoveEnd: jest.fn() };
    await renderMap({ focusPoints: [PICKUP], centerPin });

    await panMap(-100);

    expect(centerPin.onMoveEnd.mock.calls).toEqual([
      [{ lat: expect.closeTo(-6.1767, 5), lng: expect.closeTo(106.83275, 4) }],
    ]);
  });

  test("offers a retry when the tiles cannot be prepared", async () => {
    const loadTileSource = jest.fn().mockRejectedValue(new Error("The disk is full"));
    await renderMap({ markers: MARKERS }, { services: { tiles: { loadTileSource } } });
    loadTileSource.mockResolvedValue(TEST_TILE_SOURCE);

    await pressButton("Try again");

    expect(await screen.findByLabelText("Pickup point")).toBeOnTheScreen();
  });
});
