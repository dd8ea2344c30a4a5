import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "../ui";

const TONES_BY_LEVEL = { owing: "info", warning: "warning", restricted: "error" };

const DebtNotice = ({ debt: { commissionDebt, debtLevel, debtLimit } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (debtLevel === "none") return null;

  return (
    <Notice
      tone={TONES_BY_LEVEL[debtLevel]}
      title={t("driver.debt.title", { commissionDebt })}
      message={t(`driver.debt.${debtLevel}`, { debtLimit })}
      actionTitle={t("common.topUp")}
      onActionPress={() => navigation.navigate("TopUp", { amount: commissionDebt })}
    />
  );
};

export default DebtNotice;
