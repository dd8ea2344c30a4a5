import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DetailRow, ListRow } from "../ui";
import DriverCard from "./DriverCard";
import OrderSection from "./OrderSection";

const OrderDriverSection = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { orderId: order.id }, { pop: true });

  return (
    <OrderSection title={t("chat.driver")}>
      <DriverCard driver={order.driver} />
      {order.rating !== null && (
        <DetailRow label={t("orders.detail.rating")} value={t("tracking.feedback.stars", { count: order.rating })} />
      )}
      {(order.canRate || order.canTip) && (
        <ListRow icon="star" title={t("orders.rate")} onPress={() => openScreen("Tracking")} />
      )}
      <ListRow icon="chatbubble-ellipses" title={t("orders.detail.chatHistory")} onPress={() => openScreen("Chat")} />
    </OrderSection>
  );
};

export default OrderDriverSection;
