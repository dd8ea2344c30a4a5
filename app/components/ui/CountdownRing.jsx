import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "../../constants/theme";
import Text from "./Text";

const STROKE_RATIO = 0.09;
const MIN_LARGE_SIZE = 64;

const CountdownRing = ({ remainingSeconds, totalSeconds, size = 76 }) => {
  const { t } = useTranslation();
  const seconds = Math.max(0, Math.ceil(remainingSeconds));
  const strokeWidth = Math.round(size * STROKE_RATIO);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };

  return (
    <View
      accessible
      role="timer"
      aria-label={t("common.secondsLeft", { count: seconds })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.track}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.brandFill} />
          <Circle
            {...circleProps}
            stroke={colors.brand}
            strokeDasharray={circumference}
            strokeDashoffset={circumference * (1 - Math.min(1, seconds / totalSeconds))}
          />
        </Svg>
      </View>
      <Text variant={size >= MIN_LARGE_SIZE ? "heading" : "bodyStrong"} allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  track: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});

export default CountdownRing;
