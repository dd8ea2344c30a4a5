import { useTranslation } from "react-i18next";

import { Badge } from "../ui";

const TONES = { active: "brand", completed: "success", cancelled: "error", no_driver: "pending" };

const OrderStatusBadge = ({ order, style }) => {
  const { t } = useTranslation();
  const status = order.isActive ? "active" : order.status;
  return <Badge label={t(`orders.statuses.${status}`)} tone={TONES[status]} style={style} />;
};

export default OrderStatusBadge;
