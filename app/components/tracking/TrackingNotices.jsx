import { useTranslation } from "react-i18next";

import { useIsPositionStale } from "../../hooks/tracking/useDriverArrival";
import { isFoodAtRestaurant } from "../../utils/orders";
import { Notice } from "../ui";

const TrackingNotices = ({ order }) => {
  const { t } = useTranslation();
  const isStale = useIsPositionStale(order);
  const { status, restaurantStatus, paymentMethod, total } = order;
  if (order.isUnderReview) {
    return <Notice tone="warning" icon="hourglass" message={t(`tracking.review.${paymentMethod}`, { total })} />;
  }

  return (
    <>
      {isStale && (
        <Notice
          tone="warning"
          icon="sync"
          title={t("tracking.reconnecting")}
          message={t("tracking.reconnectingHint")}
        />
      )}
      {isFoodAtRestaurant(order) && restaurantStatus !== "pending" && (
        <Notice
          tone={restaurantStatus === "ready" ? "success" : "info"}
          icon="restaurant"
          message={t(`tracking.restaurant.${restaurantStatus}`)}
        />
      )}
      {status === "delivered" && paymentMethod === "cash" && (
        <Notice icon="cash" title={t("tracking.payCash", { total, context: order.kind })} />
      )}
    </>
  );
};

export default TrackingNotices;
