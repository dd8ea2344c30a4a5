import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useOrderAgain } from "../../hooks/orders/useOrderAgain";
import { Button } from "../ui";

const OrderDetailAction = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, openBookingForm } = useOrderAgain(order);
  const openTracking = () => navigation.navigate("Tracking", { orderId: order.id }, { pop: true });

  return order.isActive ? (
    <Button title={t("orders.track")} onPress={openTracking} />
  ) : (
    <Button title={title} onPress={openBookingForm} />
  );
};

export default OrderDetailAction;
