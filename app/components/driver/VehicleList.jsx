import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { VEHICLES } from "../../constants/vehicles";
import { Badge, Button, ListRow, Notice, OptionRow, SectionHeader } from "../ui";

const VehicleRow = ({ registration, availability }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle, model, plate, approval, rejectionReason } = registration;
  const rowProps = { illustration: vehicle, tone: "driver", title: plate, subtitle: model };

  if (approval === "approved") {
    const isSelected = vehicle === availability.vehicle;
    const handlePress = () => !isSelected && availability.selectVehicle(registration);
    return <OptionRow {...rowProps} isSelected={isSelected} onPress={handlePress} />;
  }

  const isRejected = approval === "rejected";
  const badge = (
    <Badge tone={isRejected ? "error" : "pending"} label={t(`driver.vehicles.${approval}`)} style={styles.badge} />
  );
  return (
    <View>
      <ListRow {...rowProps} trailing={badge} />
      {isRejected && (
        <Notice
          tone="error"
          message={t("tracking.reason", { reason: rejectionReason })}
          actionTitle={t("driver.vehicles.resubmit")}
          onActionPress={() => navigation.navigate("DriverRegistration", { vehicle })}
        />
      )}
    </View>
  );
};

const VehicleList = ({ driver, availability }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingVehicle = VEHICLES.find((type) => !driver.vehicles.some(({ vehicle }) => vehicle === type));

  return (
    <View style={styles.section}>
      <SectionHeader title={t("driver.vehicles.title")} />
      {driver.vehicles.map((registration) => (
        <VehicleRow key={registration.vehicle} registration={registration} availability={availability} />
      ))}
      {missingVehicle && (
        <Button
          variant="link"
          icon="add"
          title={t(`driver.vehicles.add.${missingVehicle}`)}
          onPress={() => navigation.navigate("DriverRegistration", { vehicle: missingVehicle })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignSelf: "center" },
  section: { gap: spacing.sm },
});

export default VehicleList;
