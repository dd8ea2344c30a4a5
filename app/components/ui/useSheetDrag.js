import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE_DP = 8;
const CLOSE_DISTANCE_DP = 96;
const CLOSE_VELOCITY_DP_PER_SECOND = 800;

/** Returns the gesture that drags a sheet down, and the sheet's style. A long or fast drag calls `onClose`. */
export const useSheetDrag = ({ isEnabled, onClose }) => {
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .enabled(isEnabled)
    .activeOffsetY(ACTIVATION_DISTANCE_DP)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // `onClose` may ask for a confirmation and leave the sheet open.
      offsetY.set(withTiming(0));
      if (translationY > CLOSE_DISTANCE_DP || velocityY > CLOSE_VELOCITY_DP_PER_SECOND) scheduleOnRN(onClose);
    });

  return { gesture, dragStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] })) };
};
