import { useEffect, useEffectEvent, useMemo } from "react";

import { isRefusal } from "../../api/ApiError";
import { toLocation } from "../../utils/places";
import { useCurrentPosition } from "./useCurrentPosition";
import { useLocationPermission } from "./useLocationPermission";
import { usePlaceAt } from "./usePlaceAt";

/**
 * Provides the device's position as `location` (`{text, lat, lng}`), and asks for the permission if it was never
 * asked. `location` stays undefined if the position or its address cannot be found; the user then chooses one.
 * `failedLookup` is the query of the address while it has failed for a reason that a retry can remove.
 */
export const useCurrentLocation = ({ isEnabled }) => {
  const { status, requestPermission } = useLocationPermission();
  const { position, isLoading: isLoadingPosition } = useCurrentPosition();
  const placeQuery = usePlaceAt(isEnabled ? position : undefined);
  const place = placeQuery.data;
  const shouldRequestPermission = isEnabled && status === "undetermined";
  const handleUndeterminedPermission = useEffectEvent(() => requestPermission());

  useEffect(() => {
    if (shouldRequestPermission) handleUndeterminedPermission();
  }, [shouldRequestPermission]);

  return {
    location: useMemo(() => place && toLocation(place), [place]),
    isLoading: isEnabled && (isLoadingPosition || placeQuery.isLoading),
    isDenied: status === "denied",
    failedLookup: placeQuery.isError && !isRefusal(placeQuery.error) ? placeQuery : null,
  };
};
