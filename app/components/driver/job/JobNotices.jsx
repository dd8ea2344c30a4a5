import { useTranslation } from "react-i18next";

import { isBeforePickup, isFoodAtRestaurant } from "../../../utils/orders";
import { Notice } from "../../ui";
import CashNotice from "../CashNotice";

const JobNotices = ({ order }) => {
  const { t } = useTranslation();
  const { cashToAdvance, cashToCollect } = order.job;
  const isFoodReady = order.restaurantStatus === "ready";

  return (
    <>
      {order.isDropoffChanged && (
        <Notice message={t("driver.events.dropoffChanged", { dropoff: order.dropoff.text })} />
      )}
      {isFoodAtRestaurant(order) && (
        <Notice
          tone={isFoodReady ? "success" : "info"}
          message={t(isFoodReady ? "driver.events.foodReady" : "driver.job.foodPreparing")}
        />
      )}
      <CashNotice cashToAdvance={isBeforePickup(order) ? cashToAdvance : 0} cashToCollect={cashToCollect} />
    </>
  );
};

export default JobNotices;
