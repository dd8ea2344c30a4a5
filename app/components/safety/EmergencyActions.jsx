import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "../../constants/theme";
import { useEmergencyContact } from "../../hooks/safety/useEmergencyContact";
import { useServices } from "../../hooks/useServices";
import { confirmAction } from "../../stores/dialogStore";
import { showToast } from "../../stores/toastStore";
import { getFirstName } from "../../utils/orders";
import { Button, Notice } from "../ui";

const EMERGENCY_NUMBER = "112";

const getAudienceOptions = (name) => (name ? { context: "contact", name: getFirstName(name) } : {});

/** `alert` is the result of useSafetyAlert. */
const EmergencyActions = ({ alert }) => {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const contact = useEmergencyContact().data?.contact;

  const handleAlertPress = async () => {
    const isConfirmed = await confirmAction({
      title: t("safety.alert.confirmTitle"),
      message: t("safety.alert.confirmMessage", getAudienceOptions(contact?.name)),
      confirmTitle: t("safety.alert.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) alert.mutate();
  };

  const handleCallPress = () =>
    externalApps.dialPhone(EMERGENCY_NUMBER).catch(() => showToast({ tone: "error", message: t("safety.callFailed") }));

  return (
    <>
      {alert.isError && <Notice tone="error" message={t("safety.alert.failed")} />}
      {alert.isSuccess && (
        <Notice tone="success" message={t("safety.alert.sent", getAudienceOptions(alert.data.contactName))} />
      )}
      <Button
        variant="danger"
        icon="warning"
        title={t("safety.alert.send")}
        isLoading={alert.isPending}
        onPress={handleAlertPress}
        style={styles.alertButton}
      />
      <Button variant="danger" icon="call" title={t("safety.call")} onPress={handleCallPress} />
    </>
  );
};

const styles = StyleSheet.create({
  alertButton: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.errorFill },
});

export default EmergencyActions;
