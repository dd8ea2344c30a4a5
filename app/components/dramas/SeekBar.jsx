import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing, TOUCH_TARGET } from "../../constants/theme";
import { formatPosition } from "../../utils/watchProgress";
import { Text } from "../ui";

const SeekBar = ({ positionS, durationS, onDragStart, onSeek }) => {
  const { t } = useTranslation();
  // While the thumb is dragged, playback must not move it.
  const [drag, setDrag] = useState(null);

  const handleSlidingStart = () => {
    setDrag({ startS: positionS, currentS: positionS });
    onDragStart();
  };

  const handleSlidingComplete = (value) => {
    setDrag(null);
    onSeek(value);
  };

  return (
    <View style={styles.row}>
      <Text variant="label" color="textInverse" style={styles.time}>
        {formatPosition(drag?.currentS ?? positionS)}
      </Text>
      <Slider
        tapToSeek
        accessibilityLabel={t("dramas.player.position")}
        value={drag?.startS ?? positionS}
        maximumValue={durationS}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.handle}
        thumbTintColor={colors.brand}
        onSlidingStart={handleSlidingStart}
        onValueChange={(currentS) => setDrag((current) => current && { ...current, currentS })}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <Text variant="label" color="textInverse" align="right" style={styles.time}>
        {formatPosition(durationS)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  time: { minWidth: 40 },
  slider: { flex: 1, height: TOUCH_TARGET },
});

export default SeekBar;
