import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import { VEHICLES } from "../../constants/vehicles";
import { formatRupiah } from "../../utils/money";
import { formatDistance, formatDuration } from "../../utils/units";
import SelectableCard from "../checkout/SelectableCard";
import { BoundedText, Illustration, Skeleton } from "../ui";

// Below this window height the cards omit the picture and the undiscounted fare, to make room
// for the map and the payment method.
const MIN_ILLUSTRATED_HEIGHT = 640;

const Estimate = ({ option, isCompact }) => (
  <>
    <BoundedText variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
      {formatDistance(option.distanceKm)} · {formatDuration(option.durationSeconds)}
    </BoundedText>
    <View style={styles.line}>
      <BoundedText variant="subtitle" weight="bold">
        {formatRupiah(option.total)}
      </BoundedText>
      {option.discount > 0 && !isCompact && (
        <BoundedText aria-hidden variant="caption" color="textSecondary" style={styles.originalFare}>
          {formatRupiah(option.fare)}
        </BoundedText>
      )}
    </View>
  </>
);

const EstimateSkeleton = () => (
  <View style={styles.skeleton}>
    <Skeleton width="70%" height={12} />
    <Skeleton width="55%" height={18} />
  </View>
);

/** `options` is undefined while the quote loads. A vehicle that has no option has no route. */
const VehicleOptions = ({ options, selectedVehicle, onSelect }) => {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_ILLUSTRATED_HEIGHT;

  return (
    <View role="radiogroup" style={styles.row}>
      {VEHICLES.map((vehicle) => {
        const option = options?.find((candidate) => candidate.vehicle === vehicle);
        const isUnavailable = Boolean(options) && !option;
        return (
          <SelectableCard
            key={vehicle}
            isSelected={vehicle === selectedVehicle}
            isDisabled={isUnavailable}
            onSelect={() => onSelect(vehicle)}
          >
            {!isCompact && <Illustration name={vehicle} size={52} style={styles.illustration} />}
            <View style={[styles.line, isCompact && styles.compactTitle]}>
              <BoundedText variant={isCompact ? "bodyStrong" : "subtitle"} numberOfLines={1}>
                {t(`ride.vehicles.${vehicle}`)}
              </BoundedText>
              {option?.hasToll && (
                <BoundedText variant="caption" weight="medium" color="pending">
                  {t("ride.plusTolls")}
                </BoundedText>
              )}
            </View>
            {option && <Estimate option={option} isCompact={isCompact} />}
            {!options && <EstimateSkeleton />}
            {isUnavailable && (
              <BoundedText variant="caption" color="textSecondary">
                {t("ride.vehicleUnavailable")}
              </BoundedText>
            )}
          </SelectableCard>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  illustration: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  compactTitle: { marginRight: spacing.xl },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  originalFare: { textDecorationLine: "line-through" },
  skeleton: { height: 42, justifyContent: "space-evenly" },
});

export default VehicleOptions;
