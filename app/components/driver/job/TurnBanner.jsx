import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../../constants/theme";
import { useRemainingRoute } from "../../../hooks/driver/useRemainingRoute";
import { formatDuration, formatMeters } from "../../../utils/units";
import { BoundedText, Icon, ListRow, ModalSheet, Text, Touchable } from "../../ui";
import { describeRouteStep } from "./describeRouteStep";
import ManeuverIcon from "./ManeuverIcon";

const RouteStepsSheet = ({ route, onClose }) => {
  const { t } = useTranslation();

  return (
    <ModalSheet isVisible title={t("driver.route.title")} onClose={onClose}>
      <Text color="textSecondary">{`${formatMeters(route.distanceMeters)} · ${formatDuration(route.durationSeconds)}`}</Text>
      <View>
        {route.steps.map((step, index) => {
          const { maneuver, instruction } = describeRouteStep(step);
          const distance = step.distanceMeters > 0 ? formatMeters(step.distanceMeters) : undefined;
          const icon = <ManeuverIcon maneuver={maneuver} size={26} color="brand" />;
          return <ListRow key={index} hasDivider leading={icon} title={instruction} value={distance} />;
        })}
      </View>
    </ModalSheet>
  );
};

/** The next turn on the way to the stop. It opens the list of all steps. */
const TurnBanner = ({ order }) => {
  const { t } = useTranslation();
  const route = useRemainingRoute(order);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The first step is the departure, and its distance leads to the second step's maneuver.
  const [departure, nextStep] = route?.steps ?? [];
  if (!nextStep) return null;

  const { maneuver, instruction } = describeRouteStep(nextStep);
  const distance = formatMeters(departure.distanceMeters);
  return (
    <>
      <Touchable
        label={`${t("driver.route.title")}: ${distance}, ${instruction}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.banner}
      >
        <ManeuverIcon maneuver={maneuver} size={36} color="textInverse" />
        <View style={styles.texts}>
          <BoundedText variant="title" color="textInverse">
            {distance}
          </BoundedText>
          <BoundedText variant="label" color="textInverse" numberOfLines={3}>
            {instruction}
          </BoundedText>
        </View>
        <Icon name="list" color="textInverse" />
      </Touchable>
      {isSheetOpen && <RouteStepsSheet route={route} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.success,
    ...shadows.floating,
  },
  texts: { flex: 1 },
});

export default TurnBanner;
