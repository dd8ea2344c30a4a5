import { use, useEffect, useMemo } from "react";

import { useCurrentPosition } from "../../hooks/places/useCurrentPosition";
import { useDriverModeStore } from "../../stores/driverModeStore";
import { OWN_POSITION_KEY, setDriverPosition } from "../../stores/driverPositionStore";
import { getOrderMarkers } from "../../utils/orders";
import Map from "../map/Map";
import { MapInsetsContext } from "../map/MapInsetsContext";

/** Shows the driver's position and, during an offer, the way to its pickup above the offer card. */
const StandbyMap = ({ offer, vehicle }) => {
  const { position } = useCurrentPosition();
  const sheetInsets = use(MapInsetsContext);
  const cardHeight = useDriverModeStore((state) => (offer ? state.offerCardHeight : 0));
  const insets = useMemo(
    () => (cardHeight > 0 ? { ...sheetInsets, bottom: cardHeight, controlsBottom: cardHeight } : sheetInsets),
    [sheetInsets, cardHeight],
  );

  useEffect(() => {
    if (position) setDriverPosition(OWN_POSITION_KEY, position);
  }, [position]);

  return (
    <MapInsetsContext value={insets}>
      <Map
        polyline={offer?.pickupPolyline}
        markers={offer ? getOrderMarkers(offer).slice(0, 1) : []}
        driver={{ positionKey: OWN_POSITION_KEY, vehicle }}
        isInteractive={!offer}
      />
    </MapInsetsContext>
  );
};

export default StandbyMap;
