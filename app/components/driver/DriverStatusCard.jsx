import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { formatJobTitle, getOrderIllustration } from "../../utils/orders";
import StatusCard from "../orders/StatusCard";

/** Leads an online driver back to Driver mode. */
const DriverStatusCard = ({ driver: { activeJob, vehicle } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StatusCard
      illustration={activeJob ? getOrderIllustration(activeJob) : vehicle}
      title={activeJob ? formatJobTitle(activeJob) : t("home.driverOnline")}
      details={t("common.drawer.DriverMode")}
      onPress={() => navigation.navigate("DriverMode")}
    />
  );
};

export default DriverStatusCard;
