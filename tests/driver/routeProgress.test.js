import { act, screen } from "@testing-library/react-native";

import { decodePolyline, encodePolyline } from "../../app/utils/geometry";
import { getRemainingRoute } from "../../app/utils/routeProgress";
import { buildModel, fakeApi, renderApp } from "../support";
import { buildJob, ONLINE_FIELDS, stubDriver } from "./driverModels";

const START = { lat: -6.18, lng: 106.82 };
const CORNER = { lat: -6.171, lng: 106.82 };
const END = { lat: -6.171, lng: 106.8245 };

const buildStep = (maneuverType, maneuverModifier, distanceMeters, location) =>
  buildModel("RouteStep", { maneuverType, maneuverModifier, distanceMeters, location, streetName: "" });

// 1,000 m north, then 500 m east.
const ROUTE = {
  stop: "pickup",
  polyline: encodePolyline([START, CORNER, END]),
  distanceMeters: 1_500,
  durationSeconds: 180,
  steps: [
    buildStep("depart", null, 1_000, START),
    buildStep("turn", "right", 500, CORNER),
    buildStep("arrive", null, 0, END),
  ],
};

const listManeuvers = (route) => route.steps.map((step) => step.maneuverType);

test("the distance to the next turn decreases with each position, without a new route", async () => {
  stubDriver({ ...ONLINE_FIELDS, activeJob: buildJob("accepted") });
  fakeApi.on("getOrderRoute", ROUTE);
  const { services } = await renderApp();
  await screen.findByRole("button", { name: "Directions: 1.0 km, Turn right" });
  const requestCount = fakeApi.getRequests("getOrderRoute").length;

  const position = { lat: -6.1728, lng: 106.82, heading: 0, recordedAt: "2027-01-11T02:00:02.000Z" };
  await act(async () => services.location.emitPosition(position));

  expect(screen.getByRole("button", { name: "Directions: 200 m, Turn right" })).toBeOnTheScreen();
  expect(fakeApi.getRequests("getOrderRoute")).toHaveLength(requestCount);
});

test("the line starts on the road beside the position", () => {
  const route = getRemainingRoute(ROUTE, { lat: -6.175, lng: 106.8201 });

  expect(decodePolyline(route.polyline)).toEqual([{ lat: -6.175, lng: 106.82 }, CORNER, END]);
});

test("a passed turn is dropped", () => {
  const route = getRemainingRoute(ROUTE, { lat: -6.171, lng: 106.8201 });

  expect(listManeuvers(route)).toEqual(["depart", "arrive"]);
});

test("the arrival remains at the end of the route", () => {
  const route = getRemainingRoute(ROUTE, END);

  expect(listManeuvers(route)).toEqual(["depart", "arrive"]);
});

test("a position nearer to the opposite carriageway does not skip the U-turn", () => {
  const polyline = encodePolyline([START, CORNER, { ...CORNER, lng: 106.8202 }, { ...START, lng: 106.8202 }]);

  const route = getRemainingRoute({ ...ROUTE, polyline }, { lat: -6.175, lng: 106.82015 });

  expect(decodePolyline(route.polyline)).toContainEqual(CORNER);
});

test("a position off the route leaves it unchanged", () => {
  expect(getRemainingRoute(ROUTE, { lat: -6.175, lng: 106.822 })).toBe(ROUTE);
});
