import { useEffect } from "react";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Slides into position from `offsetY` when it mounts. Reanimated skips the motion if the user has reduced it. */
const SlideInView = ({ offsetY, style, ...viewProps }) => {
  const translateY = useSharedValue(offsetY);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withTiming(0, SLIDE_TIMING));
  }, [translateY]);

  return <Animated.View style={[style, slideStyle]} {...viewProps} />;
};

export default SlideInView;
