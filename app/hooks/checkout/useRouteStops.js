import { useState } from "react";

import { copyLocation } from "../../utils/places";
import { useCurrentLocation } from "../places/useCurrentLocation";
import { usePickAddress } from "../places/usePickAddress";

/** The pickup and drop-off of a booking. The pickup is the current location until the user chooses another. */
export const useRouteStops = (initialStops) => {
  const pickAddress = usePickAddress();
  const [chosenPickup, setPickup] = useState(initialStops.pickup && copyLocation(initialStops.pickup));
  const [dropoff, setDropoff] = useState(initialStops.dropoff && copyLocation(initialStops.dropoff));
  const currentLocation = useCurrentLocation({ isEnabled: !chosenPickup });
  const pickup = chosenPickup ?? currentLocation.location;

  const choosePickup = async () => {
    const location = await pickAddress({ purpose: "pickup", initialLocation: pickup });
    if (location) setPickup(location);
  };
  const chooseDropoff = async () => {
    const location = await pickAddress({ purpose: "dropoff", initialLocation: dropoff ?? pickup });
    if (location) setDropoff(location);
  };

  return {
    pickup,
    dropoff,
    isComplete: Boolean(pickup && dropoff),
    isLocating: currentLocation.isLoading,
    isLocationDenied: currentLocation.isDenied,
    failedLookup: currentLocation.failedLookup,
    choosePickup,
    chooseDropoff,
    setDropoff,
    /** Opens the search for the stop that a quote's `error` is about. */
    chooseRefusedStop: (error) => (error.details.pointIndex === 0 ? choosePickup() : chooseDropoff()),
    getMarkers: (pickupType) =>
      [
        { type: pickupType, location: pickup },
        { type: "dropoff", location: dropoff },
      ].filter((marker) => marker.location),
  };
};
