import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { colors, radii } from "../../constants/theme";

const PULSE_DURATION_MS = 700;

const Skeleton = ({ width = "100%", height = 14, radius = radii.sm, color = "border", style }) => {
  const opacity = useSharedValue(0.7);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors[color] }, pulseStyle, style]}
    />
  );
};

export default Skeleton;
