import polylineCodec from "@mapbox/polyline";

const EARTH_RADIUS_METERS = 6_371_000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const decodePolyline = (polyline) => polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));

export const encodePolyline = (locations) => polylineCodec.encode(locations.map(({ lat, lng }) => [lat, lng]));

/** Returns the point between `start` and `end` that is nearest to `point`. Near the equator, degrees are planar. */
export const getNearestSegmentPoint = (point, start, end) => {
  const [latSpan, lngSpan] = [end.lat - start.lat, end.lng - start.lng];
  const squaredLength = latSpan ** 2 + lngSpan ** 2;
  if (squaredLength === 0) return start;
  const projection = ((point.lat - start.lat) * latSpan + (point.lng - start.lng) * lngSpan) / squaredLength;
  const fraction = Math.min(Math.max(projection, 0), 1);
  return { lat: start.lat + fraction * latSpan, lng: start.lng + fraction * lngSpan };
};

/** Returns the great-circle distance between two `{lat, lng}` points. */
export const getDistanceMeters = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
};

/** Returns the signed rotation in [-180, 180) that turns `fromDegrees` to the direction of `toDegrees`. */
export const getShortestRotation = (fromDegrees, toDegrees) => ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
