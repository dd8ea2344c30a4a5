import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import MapView, { Polyline, UrlTile } from "react-native-maps";

import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM } from "../camera";
import { toCamera, toCoordinate, toRegion } from "./region";

const NativeMapSurface = (props) => {
  const { ref, tileSource, initialCamera, viewport, route, isInteractive, onGestureStart, onGestureEnd } = props;
  const mapRef = useRef(null);
  const requestedCameraRef = useRef(null);
  // Apple Maps does not report whether a region change came from a gesture, so touches are tracked here.
  const isGestureActiveRef = useRef(false);

  const moveCamera = (camera) => {
    requestedCameraRef.current = camera;
    mapRef.current.animateToRegion(toRegion(camera, viewport), CAMERA_ANIMATION_MS);
  };
  useImperativeHandle(ref, () => ({ moveCamera }));

  // Google Maps ignores a camera move that arrives before it is ready.
  const handleMapReady = () => requestedCameraRef.current && moveCamera(requestedCameraRef.current);

  const handleGesture = () => {
    // Both platforms also report drags while scrolling is disabled.
    if (isInteractive && !isGestureActiveRef.current) {
      isGestureActiveRef.current = true;
      onGestureStart();
    }
  };
  const handleRegionChangeComplete = (region, details) => {
    if (details?.isGesture) {
      handleGesture();
    }
    if (isGestureActiveRef.current) {
      isGestureActiveRef.current = false;
      onGestureEnd(toCamera(region, viewport));
    }
  };

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={styles.map}
      mapType="none"
      initialRegion={toRegion(initialCamera, viewport)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onPanDrag={handleGesture}
      onDoublePress={handleGesture}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      <UrlTile
        urlTemplate={tileSource.urlTemplate}
        tileSize={tileSource.tileSize}
        maximumNativeZ={tileSource.maxZoom}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {route?.strokes.map(({ color, width }, index) => (
        <Polyline
          key={color}
          testID="map-route"
          coordinates={route.locations.map(toCoordinate)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
        />
      ))}
      {props.children}
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default NativeMapSurface;
