import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBiometricAvailability, useBiometrics } from "../../hooks/security/useBiometrics";
import { showToast } from "../../stores/toastStore";
import { SwitchRow } from "../ui";
import PinSheet from "./PinSheet";

const BiometricSwitchRow = (rowProps) => {
  const { t } = useTranslation();
  const availability = useBiometricAvailability() ?? "available";
  const biometrics = useBiometrics();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const closePrompt = () => setIsPinSheetOpen(false);

  const authorizeAction = async ({ pin }) => {
    const isEnabled = await biometrics.enableBiometrics(pin);
    closePrompt();
    showToast({
      tone: isEnabled ? "success" : "warning",
      message: t(isEnabled ? "security.biometrics.enabled" : "security.biometrics.notEnabled"),
    });
  };

  return (
    <>
      <SwitchRow
        icon="finger-print"
        title={t("security.biometrics.title")}
        subtitle={t(`security.biometrics.availability.${availability}`)}
        value={biometrics.isEnabled}
        isDisabled={availability !== "available" && !biometrics.isEnabled}
        onValueChange={(isOn) => (isOn ? setIsPinSheetOpen(true) : biometrics.disableBiometrics())}
        {...rowProps}
      />
      <PinSheet
        prompt={{ isOpen: isPinSheetOpen, authorizeAction, closePrompt }}
        summary={t("security.biometrics.pinReason")}
      />
    </>
  );
};

export default BiometricSwitchRow;
