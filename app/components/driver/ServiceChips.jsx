import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { showToast } from "../../stores/toastStore";
import { ChipRow, SectionHeader } from "../ui";

const ServiceChips = ({ availability: { services, allowedServices, isPending, setServiceAccepted } }) => {
  const { t } = useTranslation();
  const options = allowedServices.map((service) => ({
    value: service,
    label: t(`driver.services.${service}`),
    icon: services.includes(service) ? "checkmark" : "add",
    isDisabled: isPending,
  }));

  const handleChange = (service) => {
    const isAccepted = services.includes(service);
    if (isAccepted && services.length === 1) showToast({ message: t("errors.no_service_selected") });
    else setServiceAccepted(service, !isAccepted);
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={t("driver.acceptedServices")} />
      <ChipRow isWrapped options={options} value={services} onChange={handleChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

export default ServiceChips;
