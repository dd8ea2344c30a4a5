import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Notice } from "../ui";

/** Shows that `payment` is being checked, or why it was refused. `onNavigate` runs before Top up opens. */
const PaymentNotice = ({ payment: { error, isChecking, clearError }, onNavigate }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  if (isChecking) return <Notice icon="sync" message={t("payments.checking")} />;
  if (!error) return null;

  const openTopUp = () => {
    clearError();
    onNavigate?.();
    navigation.navigate("TopUp", { amount: error.details.missingAmount });
  };

  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      actionTitle={error.code === "insufficient_balance" ? t("common.topUp") : undefined}
      onActionPress={openTopUp}
    />
  );
};

export default PaymentNotice;
