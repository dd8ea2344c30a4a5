import { useTranslation } from "react-i18next";

import ReportProblemLink from "../../components/help/ReportProblemLink";
import OrderDetailAction from "../../components/orders/OrderDetailAction";
import OrderDriverSection from "../../components/orders/OrderDriverSection";
import OrderItems from "../../components/orders/OrderItems";
import OrderPayment from "../../components/orders/OrderPayment";
import OrderStops from "../../components/orders/OrderStops";
import OrderSummary from "../../components/orders/OrderSummary";
import OrderTimeline from "../../components/orders/OrderTimeline";
import ParcelDetails from "../../components/orders/ParcelDetails";
import { BlockSkeleton, QueryView, Screen } from "../../components/ui";
import { useAcknowledgeOutcome } from "../../hooks/orders/useAcknowledgeOutcome";
import { useOrder } from "../../hooks/orders/useOrder";

const SKELETON_HEIGHTS = [312, 96, 200];

const OrderDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  useAcknowledgeOutcome(query.data);

  return (
    <Screen
      isScrollable
      isGrouped
      title={t("orders.detail.title")}
      onRefresh={query.refetch}
      footer={query.data && <OrderDetailAction order={query.data} />}
    >
      <QueryView query={query} skeleton={<BlockSkeleton blockHeights={SKELETON_HEIGHTS} />}>
        {(order) => (
          <>
            <OrderSummary order={order} />
            <OrderStops order={order} />
            {order.food && <OrderItems order={order} />}
            {order.courier && <ParcelDetails order={order} />}
            <OrderPayment order={order} />
            {order.driver && <OrderDriverSection order={order} />}
            <OrderTimeline order={order} />
            <ReportProblemLink orderId={order.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default OrderDetailScreen;
