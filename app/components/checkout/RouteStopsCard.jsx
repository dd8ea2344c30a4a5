import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../constants/theme";
import RouteStops from "../places/RouteStops";

const describeStop = ({ location, name, placeholder, onPress }) => {
  const title = location?.text ?? placeholder;
  return { title, label: `${name}: ${title}`, isPlaceholder: !location, onPress };
};

/** The editable stops of `useRouteStops`. `service` ("ride" or "courier") selects the wording. */
const RouteStopsCard = ({ stops, service, style }) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.card, style]}>
      <RouteStops
        maxTitleLines={1}
        pickup={describeStop({
          location: stops.pickup,
          name: t(`${service}.pickup`),
          placeholder: t(stops.isLocating ? "places.locating" : `${service}.choosePickup`),
          onPress: stops.choosePickup,
        })}
        dropoff={describeStop({
          location: stops.dropoff,
          name: t(`${service}.dropoff`),
          placeholder: t(`${service}.chooseDropoff`),
          onPress: stops.chooseDropoff,
        })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: "stretch",
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
    ...shadows.floating,
  },
});

export default RouteStopsCard;
