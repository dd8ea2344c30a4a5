import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useUpdateProfile } from "../../hooks/auth/useUpdateProfile";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { showToast } from "../../stores/toastStore";
import { SwitchRow } from "../ui";

const RideCodeSwitchRow = (rowProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: user } = useCurrentUser();
  const update = useUpdateProfile();
  const { isRideCodeEnabled = false } = (update.isPending ? update.variables : user) ?? {};

  const handleValueChange = (value) =>
    update.mutate(
      { isRideCodeEnabled: value },
      { onError: (error) => showToast({ tone: "error", message: getErrorMessage(error) }) },
    );

  return (
    <SwitchRow
      icon="keypad"
      title={t("safety.code.title")}
      subtitle={t("safety.code.setting")}
      value={isRideCodeEnabled}
      isDisabled={!user}
      onValueChange={handleValueChange}
      {...rowProps}
    />
  );
};

export default RideCodeSwitchRow;
