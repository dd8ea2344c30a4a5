import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { VEHICLES } from "../../../constants/vehicles";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { useRegistrationForm } from "../../../hooks/driver/useRegistrationForm";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { Button, EmptyState, Notice, Screen } from "../../ui";
import LicencePhotoField from "./LicencePhotoField";
import VehicleFields from "./VehicleFields";

const RESULTS_BY_APPROVAL = { pending: "submitted", approved: "approved" };

const findRegistration = (registrations, type) => registrations.find(({ vehicle }) => vehicle === type);

const listOpenVehicles = (registrations) =>
  VEHICLES.filter((type) => (findRegistration(registrations, type)?.approval ?? "rejected") === "rejected");

const RegistrationResult = ({ state }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      isScrollable
      title={t("driver.registration.title")}
      footer={<Button title={t("common.done")} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        illustration="idCard"
        title={t(`driver.registration.${state}.title`)}
        message={t(`driver.registration.${state}.message`)}
      />
    </Screen>
  );
};

/** Registers a vehicle type that has no registration yet, or corrects a rejected one. */
const RegistrationForm = ({ registrations, vehicle }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const openVehicles = listOpenVehicles(registrations);
  const initialVehicle = vehicle ?? openVehicles[0];
  const form = useRegistrationForm(findRegistration(registrations, initialVehicle) ?? { vehicle: initialVehicle });
  const registration = findRegistration(registrations, form.values.vehicle);
  const isFormShown = openVehicles.includes(form.values.vehicle);
  useDiscardConfirmation(form.isEdited && isFormShown, "driver.registration.discard");

  // After a lost response, the refetched registration shows that the upload arrived.
  if (!isFormShown) return <RegistrationResult state={RESULTS_BY_APPROVAL[registration?.approval] ?? "complete"} />;

  const footer = (
    <>
      {form.errors.form && <Notice tone="error" message={form.errors.form} />}
      <Button
        title={t("driver.registration.submit")}
        isLoading={form.isPending}
        isDisabled={isOffline}
        onPress={form.submitRegistration}
      />
    </>
  );

  return (
    <Screen isScrollable title={t("driver.registration.title")} footer={footer}>
      {registration && (
        <Notice tone="warning" message={t("tracking.reason", { reason: registration.rejectionReason })} />
      )}
      <VehicleFields form={form} vehicles={openVehicles} />
      <LicencePhotoField
        label={t(`driver.registration.licence.${form.values.vehicle}`)}
        photo={form.values.photo}
        error={form.errors.photo}
        onChange={(photo) => form.setField("photo", photo)}
      />
    </Screen>
  );
};

export default RegistrationForm;
