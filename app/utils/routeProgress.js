import { decodePolyline, encodePolyline, getDistanceMeters, getNearestSegmentPoint } from "./geometry";

const MAX_ROUTE_OFFSET_METERS = 30;

/**
 * Returns `{point, segmentIndex}` where `position` first meets the path, or null when it is off the path. The nearest
 * segment overall can be the opposite carriageway after a U-turn, so the first local minimum is used.
 */
const matchPosition = (locations, position) => {
  const points = locations.slice(1).map((end, index) => getNearestSegmentPoint(position, locations[index], end));
  const offsets = points.map((point) => getDistanceMeters(position, point));
  const segmentIndex = offsets.findIndex(
    (offset, index) => offset <= MAX_ROUTE_OFFSET_METERS && offset < (offsets[index + 1] ?? Infinity),
  );
  return segmentIndex < 0 ? null : { point: points[segmentIndex], segmentIndex };
};

const getPathLengthMeters = (locations) =>
  locations.slice(1).reduce((total, end, index) => total + getDistanceMeters(locations[index], end), 0);

/** Drops the steps within `travelledMeters`. The current step becomes the departure, and the arrival always remains. */
const getRemainingSteps = ([currentStep, ...laterSteps], travelledMeters) => {
  const distanceMeters = currentStep.distanceMeters - travelledMeters;
  if (distanceMeters < 0 && laterSteps.length > 1) return getRemainingSteps(laterSteps, -distanceMeters);
  return [{ ...currentStep, maneuverType: "depart", distanceMeters: Math.max(distanceMeters, 0) }, ...laterSteps];
};

/** Returns the part of a driver's `route` ahead of `position`, or all of it when `position` is off the route. */
export const getRemainingRoute = (route, position) => {
  const locations = decodePolyline(route.polyline);
  const match = matchPosition(locations, position);
  if (!match) return route;

  const travelledMeters = getPathLengthMeters([...locations.slice(0, match.segmentIndex + 1), match.point]);
  return {
    ...route,
    polyline: encodePolyline([match.point, ...locations.slice(match.segmentIndex + 1)]),
    distanceMeters: Math.max(route.distanceMeters - travelledMeters, 0),
    steps: getRemainingSteps(route.steps, travelledMeters),
  };
};
