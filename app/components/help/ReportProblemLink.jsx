import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../ui";

const ReportProblemLink = ({ orderId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="link"
      icon="help-circle-outline"
      title={t("help.report.title")}
      onPress={() => navigation.navigate("ReportProblem", { orderId })}
    />
  );
};

export default ReportProblemLink;
