import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useArrivalMinutes } from "../../hooks/tracking/useDriverArrival";
import { formatDuration } from "../../utils/units";
import { Text } from "../ui";

const ArrivalTime = ({ order }) => {
  const { t } = useTranslation();
  const minutes = useArrivalMinutes(order);
  if (minutes === null) return null;

  return (
    <View
      accessible
      role="timer"
      aria-label={t("tracking.arrivesIn", { duration: formatDuration(minutes * 60) })}
      style={styles.box}
    >
      <Text variant="heading" color="brandText" style={styles.minutes}>
        {minutes}
      </Text>
      <Text variant="caption" weight="medium" color="brandText">
        {t("tracking.minutesUnit")}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    minWidth: 56,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.lg,
    backgroundColor: colors.brandFill,
  },
  minutes: { marginBottom: -spacing.xs },
});

export default ArrivalTime;
