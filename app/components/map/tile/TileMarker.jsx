import { use, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { projectLocation, toScreenPoint } from "../camera";
import { TileMapContext } from "./TileMapContext";

const TileMarker = ({ location, size, anchor, animationDurationMs = 0, children }) => {
  const { camera, viewport } = use(TileMapContext);
  const { x, y } = projectLocation(location);
  const worldPoint = useSharedValue({ x, y });

  useEffect(() => {
    worldPoint.set(withTiming({ x, y }, { duration: animationDurationMs, easing: Easing.linear }));
  }, [worldPoint, x, y, animationDurationMs]);

  const transformStyle = useAnimatedStyle(() => {
    const screenPoint = toScreenPoint(worldPoint.get(), camera.get(), viewport);
    return {
      transform: [
        { translateX: screenPoint.x - anchor.x * size.width },
        { translateY: screenPoint.y - anchor.y * size.height },
      ],
    };
  });

  return <Animated.View style={[styles.marker, size, transformStyle]}>{children}</Animated.View>;
};

const styles = StyleSheet.create({
  marker: { position: "absolute", pointerEvents: "none" },
});

export default TileMarker;
