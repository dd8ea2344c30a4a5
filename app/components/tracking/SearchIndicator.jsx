import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { colors, radii } from "../../constants/theme";
import { useRemainingSeconds } from "../../hooks/useRemainingSeconds";
import { formatCountdown } from "../../utils/units";
import { IconBox, Text } from "../ui";

const CIRCLE_SIZE = 48;
const PULSE_DURATION_MS = 1_400;

/** A pulsing illustration above the time left until `deadlineMs`, a Date.now() value. */
const SearchIndicator = ({ illustration, deadlineMs }) => {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const time = formatCountdown(remainingSeconds);
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.get()),
    transform: [{ scale: 1 + progress.get() / 3 }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View accessible role="timer" aria-label={t("tracking.timeLeft", { time })} style={styles.indicator}>
      <Animated.View style={[styles.pulse, pulseStyle]} />
      <IconBox illustration={illustration} size={CIRCLE_SIZE} isRound />
      <Text variant="caption" weight="semibold" color="brandText">
        {time}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: { minWidth: 56, alignItems: "center", gap: 2, marginTop: 6 },
  pulse: {
    position: "absolute",
    top: 0,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
});

export default SearchIndicator;
