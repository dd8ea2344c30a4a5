import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { colors, radii } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useDriverPosition } from "../../stores/driverPositionStore";
import { getShortestRotation } from "../../utils/geometry";
import { Illustration } from "../ui";
import { clampValue } from "./camera";

const MARKER_SIZE = { width: 64, height: 64 };
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const HEADING_POINTER_OUTLINE = "M32 2 40 14H24Z";
const MAX_ANIMATION_SECONDS = 4;
const ROTATION_DURATION_MS = 600;

// An animation must end before the next position arrives, or the marker skips positions and Apple Maps drops the next
// move. Apple Maps takes whole seconds.
const getAnimationDurationMs = (intervalMs) =>
  clampValue(Math.floor(intervalMs / 1000), 1, MAX_ANIMATION_SECONDS) * 1000;

const useHeadingStyle = (heading) => {
  const rotation = useSharedValue(heading ?? 0);

  useEffect(() => {
    if (typeof heading === "number") {
      const nextRotation = rotation.get() + getShortestRotation(rotation.get(), heading);
      rotation.set(withTiming(nextRotation, { duration: ROTATION_DURATION_MS }));
    }
  }, [rotation, heading]);

  return useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
};

/** The only part of the map that subscribes to the driver's position. The pointer on its rim shows the heading. */
const DriverMarker = ({ positionKey, vehicle = "motorcycle", isStale = false }) => {
  const { t } = useTranslation();
  const { Marker } = useServices().mapRenderer;
  const position = useDriverPosition(positionKey);
  const headingStyle = useHeadingStyle(position?.heading);
  const isMotionReduced = useReducedMotion();
  if (!position) return null;

  const animationDurationMs = isMotionReduced ? 0 : getAnimationDurationMs(position.intervalMs);
  const color = isStale ? colors.inputBorder : colors.brand;
  return (
    <Marker location={position} size={MARKER_SIZE} anchor={MARKER_ANCHOR} animationDurationMs={animationDurationMs}>
      <View
        accessible
        role="img"
        aria-label={t(isStale ? "map.markers.staleDriver" : "map.markers.driver")}
        testID="driver-marker"
        style={styles.marker}
      >
        <Animated.View testID="driver-heading" style={[StyleSheet.absoluteFill, headingStyle]}>
          <Svg {...MARKER_SIZE}>
            <Circle cx={32} cy={32} r={31} fill={color} opacity={0.18} />
            {typeof position.heading === "number" && <Path d={HEADING_POINTER_OUTLINE} fill={color} />}
          </Svg>
        </Animated.View>
        <View style={[styles.circle, isStale && styles.staleCircle, { borderColor: color }]}>
          <Illustration name={vehicle} size={26} style={isStale && styles.staleVehicle} />
        </View>
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  marker: { ...MARKER_SIZE, alignItems: "center", justifyContent: "center" },
  circle: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  staleCircle: { backgroundColor: colors.border },
  staleVehicle: { opacity: 0.35 },
});

export default DriverMarker;
