import { skipToken, useQuery } from "@tanstack/react-query";

import { reverseGeocode } from "../../api/generated/operations";

const COORDINATE_DECIMALS = 6;

const roundCoordinate = (value) => Number(value.toFixed(COORDINATE_DECIMALS));

export const createPlaceAtQuery = (point) => {
  const coordinates = point && { lat: roundCoordinate(point.lat), lng: roundCoordinate(point.lng) };
  return {
    queryKey: ["placeAt", coordinates],
    queryFn: coordinates ? ({ signal }) => reverseGeocode({ ...coordinates, signal }) : skipToken,
    staleTime: Infinity,
    meta: { persist: false },
  };
};

/** Queries the name and address at `point`. It is idle while `point` is undefined. */
export const usePlaceAt = (point) => useQuery(createPlaceAtQuery(point));
