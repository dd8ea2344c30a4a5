import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../ui";

const OrderDetailsLink = ({ orderId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="link"
      icon="receipt-outline"
      title={t("tracking.viewDetails")}
      onPress={() => navigation.navigate("OrderDetail", { orderId }, { pop: true })}
    />
  );
};

export default OrderDetailsLink;
