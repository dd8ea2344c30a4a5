import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, Easing, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  alignCamera,
  CAMERA_ANIMATION_MS,
  clampValue,
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
  toWorldPoint,
} from "../camera";

// A fling continues for the distance that its release velocity covers in this time.
const FLING_SECONDS = 0.15;

const panCamera = (camera, deltaX, deltaY, worldBounds) => {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  // A fitted camera can start outside the bounds; it may then move towards them only.
  const { minX, minY, maxX, maxY } = worldBounds;
  return {
    x: clampValue(camera.x - deltaX / worldSize, Math.min(minX, camera.x), Math.max(maxX, camera.x)),
    y: clampValue(camera.y - deltaY / worldSize, Math.min(minY, camera.y), Math.max(maxY, camera.y)),
    zoom: camera.zoom,
  };
};

const zoomCamera = (camera, zoomDelta, screenPoint, viewport) => {
  "worklet";
  const zoom = clampValue(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return alignCamera({ worldPoint: toWorldPoint(screenPoint, camera, viewport), screenPoint, zoom, viewport });
};

/** Returns the pan, pinch and double-tap gesture, which changes the `camera` shared value on the UI thread. */
export const useMapGestures = ({ camera, viewport, worldBounds, isInteractive, onGestureStart, onGestureEnd }) => {
  const startGesture = () => {
    "worklet";
    cancelAnimation(camera);
    scheduleOnRN(onGestureStart);
  };
  const endGesture = (finalCamera) => {
    "worklet";
    camera.set(withTiming(finalCamera, { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) }));
    scheduleOnRN(onGestureEnd, finalCamera);
  };

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .enabled(isInteractive)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => camera.set(panCamera(camera.get(), changeX, changeY, worldBounds)))
    .onEnd(({ velocityX, velocityY }) =>
      endGesture(panCamera(camera.get(), velocityX * FLING_SECONDS, velocityY * FLING_SECONDS, worldBounds)),
    );
  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .enabled(isInteractive)
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(zoomCamera(camera.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, viewport)),
    )
    .onEnd(() => endGesture(camera.get()));
  const doubleTap = Gesture.Tap()
    .withTestId("map-double-tap")
    .enabled(isInteractive)
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      startGesture();
      endGesture(zoomCamera(camera.get(), 1, { x, y }, viewport));
    });

  return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
};
