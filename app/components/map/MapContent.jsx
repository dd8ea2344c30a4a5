import { use, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { decodePolyline } from "../../utils/geometry";
import { unprojectPoint } from "./camera";
import DriverMarker from "./DriverMarker";
import MapControls from "./MapControls";
import { MapInsetsContext } from "./MapInsetsContext";
import MapPin, { PIN_ANCHOR, PIN_SIZE } from "./MapPin";
import { useMapCamera } from "./useMapCamera";

const ROUTE_STROKES = [
  { color: colors.page, width: 9 },
  { color: colors.brand, width: 5 },
];
// Padding for the pins, which extend above their location, and for the attribution.
const FIT_MARGINS = { top: PIN_SIZE.height + 4, right: 48, bottom: 28, left: 48 };
// The driver marker also extends below its location, where the attribution and the recenter button are.
const DRIVER_FIT_MARGINS = { ...FIT_MARGINS, bottom: 56 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const useRoute = (polyline) =>
  useMemo(() => (polyline ? { locations: decodePolyline(polyline), strokes: ROUTE_STROKES } : null), [polyline]);

const useFitPadding = ({ centerPin, driver }) => {
  const { top, bottom } = use(MapInsetsContext);
  const hasCenterPin = Boolean(centerPin);
  const margins = driver ? DRIVER_FIT_MARGINS : FIT_MARGINS;
  return useMemo(
    () => (hasCenterPin ? NO_PADDING : { ...margins, top: margins.top + top, bottom: margins.bottom + bottom }),
    [hasCenterPin, margins, top, bottom],
  );
};

const MapContent = (props) => {
  const { tileSource, viewport, polyline, markers = [], driver, focusPoints, centerPin, isInteractive = true } = props;
  const { Surface, Marker } = useServices().mapRenderer;
  const route = useRoute(polyline);
  const { surfaceRef, initialCamera, recenterCamera, stopFollowing } = useMapCamera({
    subjectLocations: focusPoints ?? markers.map((marker) => marker.location),
    routeLocations: focusPoints ? undefined : route?.locations,
    positionKey: driver?.positionKey,
    defaultLocation: tileSource.center,
    viewport,
    padding: useFitPadding({ centerPin, driver }),
  });

  const handleGestureStart = () => {
    stopFollowing();
    centerPin?.onMoveStart();
  };
  const handleRecenterPress = () => {
    recenterCamera();
    centerPin?.onRecenter();
  };

  return (
    <>
      <Surface
        ref={surfaceRef}
        tileSource={tileSource}
        initialCamera={initialCamera}
        viewport={viewport}
        route={route}
        isInteractive={isInteractive}
        onGestureStart={handleGestureStart}
        onGestureEnd={(camera) => centerPin?.onMoveEnd(unprojectPoint(camera))}
      >
        {markers.map(({ type, location }) => (
          <Marker key={type} location={location} size={PIN_SIZE} anchor={PIN_ANCHOR}>
            <MapPin type={type} />
          </Marker>
        ))}
        {driver && <DriverMarker key={driver.positionKey} {...driver} />}
      </Surface>
      {centerPin && (
        <View style={styles.centerPin}>
          <MapPin type={centerPin.type} />
        </View>
      )}
      <MapControls isSample={tileSource.isSample} onRecenterPress={isInteractive ? handleRecenterPress : undefined} />
    </>
  );
};

const styles = StyleSheet.create({
  centerPin: { position: "absolute", bottom: "50%", alignSelf: "center", pointerEvents: "none" },
});

export default MapContent;
