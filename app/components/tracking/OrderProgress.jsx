import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { isFoodAtRestaurant } from "../../utils/orders";
import { BoundedText } from "../ui";

const LATER_STEPS = ["pickup", "transit", "arrived"];
// The number of finished steps; a half is a step in progress.
const PROGRESS_BY_STATUS = { searching: 0.5, accepted: 1.5, arrived_pickup: 2, picked_up: 2.5, delivered: 4 };
const PROGRESS_BY_RESTAURANT_STATUS = { pending: 0.5, confirmed: 1.5, ready: 2 };

const getProgress = (order) =>
  isFoodAtRestaurant(order) ? PROGRESS_BY_RESTAURANT_STATUS[order.restaurantStatus] : PROGRESS_BY_STATUS[order.status];

/** Four steps. Until the pickup, those of a food order follow the restaurant instead of the driver. */
const OrderProgress = ({ order }) => {
  const { t } = useTranslation();
  const progress = getProgress(order);
  const labels = [progress < 1 ? "waiting" : "accepted", ...LATER_STEPS].map((step) =>
    t(`tracking.steps.${step}`, { context: order.kind }),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("tracking.progress")}
      aria-valuetext={labels[Math.ceil(progress) - 1]}
      style={styles.row}
    >
      {labels.map((label, index) => {
        const fraction = Math.min(Math.max(progress - index, 0), 1);
        return (
          <View key={label} style={styles.step}>
            <View style={[styles.track, fraction > 0 && styles.startedTrack]}>
              <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
            </View>
            <BoundedText
              variant="caption"
              weight={fraction > 0 ? "medium" : "regular"}
              color={fraction > 0 ? "text" : "textSecondary"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </BoundedText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  step: { flex: 1, gap: spacing.xs },
  track: { height: 5, overflow: "hidden", borderRadius: radii.full, backgroundColor: colors.border },
  startedTrack: { backgroundColor: colors.brandFill },
  fill: { height: "100%", backgroundColor: colors.brand },
});

export default OrderProgress;
