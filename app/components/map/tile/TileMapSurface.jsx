import { useImperativeHandle, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";

import { CAMERA_ANIMATION_MS, projectBounds } from "../camera";
import TileLayers from "./TileLayers";
import { TileMapContext } from "./TileMapContext";
import TileRoute from "./TileRoute";
import { useMapGestures } from "./useMapGestures";

const TileMapSurface = ({ ref, tileSource, initialCamera, viewport, route, children, ...gestureProps }) => {
  const camera = useSharedValue(initialCamera);
  const worldBounds = useMemo(() => projectBounds(tileSource.bounds), [tileSource.bounds]);
  const context = useMemo(() => ({ camera, viewport }), [camera, viewport]);
  const gesture = useMapGestures({ camera, viewport, worldBounds, ...gestureProps });

  useImperativeHandle(ref, () => ({
    moveCamera: (nextCamera) => camera.set(withTiming(nextCamera, { duration: CAMERA_ANIMATION_MS })),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.surface} collapsable={false}>
        <TileLayers {...context} tileSource={tileSource} worldBounds={worldBounds} initialCamera={initialCamera} />
        {route && <TileRoute {...context} route={route} />}
        <TileMapContext value={context}>{children}</TileMapContext>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden" },
});

export default TileMapSurface;
