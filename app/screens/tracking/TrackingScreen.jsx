import { useTranslation } from "react-i18next";

import MapScreenSkeleton from "../../components/map/MapScreenSkeleton";
import ActiveTracking from "../../components/tracking/ActiveTracking";
import CompletedOrder from "../../components/tracking/CompletedOrder";
import UnfulfilledOrder from "../../components/tracking/UnfulfilledOrder";
import { PlaceholderScreen } from "../../components/ui";
import { useAcknowledgeOutcome } from "../../hooks/orders/useAcknowledgeOutcome";
import { useOrder } from "../../hooks/orders/useOrder";
import { isUnfulfilled } from "../../utils/orders";

const TrackingScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const order = query.data;
  useAcknowledgeOutcome(order);

  if (!order)
    return query.isError ? <PlaceholderScreen title={t("tracking.title")} query={query} /> : <MapScreenSkeleton />;
  // A notification can replace the route's order, and the key resets the forms of the previous one.
  if (order.isActive) return <ActiveTracking key={order.id} query={query} />;
  return isUnfulfilled(order) ? <UnfulfilledOrder query={query} /> : <CompletedOrder key={order.id} query={query} />;
};

export default TrackingScreen;
