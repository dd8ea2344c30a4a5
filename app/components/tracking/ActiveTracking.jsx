import { useIsNarrow } from "../../hooks/useIsNarrow";
import { hasActiveJob } from "../../utils/orders";
import ChatEntryRow from "../chat/ChatEntryRow";
import ReportProblemLink from "../help/ReportProblemLink";
import MapScreen from "../map/MapScreen";
import DriverCard from "../orders/DriverCard";
import OrderStops from "../orders/OrderStops";
import OrderTimeline from "../orders/OrderTimeline";
import HandoverCodeCard from "../safety/HandoverCodeCard";
import SafetyButton from "../safety/SafetyButton";
import { StaleDataNotice } from "../ui";
import CancelOrderButton from "./CancelOrderButton";
import ChangeDropoffButton from "./ChangeDropoffButton";
import OrderDetailsLink from "./OrderDetailsLink";
import OrderProgress from "./OrderProgress";
import PaymentLine from "./PaymentLine";
import StatusHeading from "./StatusHeading";
import TrackingMap from "./TrackingMap";
import TrackingNotices from "./TrackingNotices";

// The height of the rows from the status to the cancel button.
const INITIAL_SHEET_HEIGHT = 400;

const ActiveTracking = ({ query }) => {
  const { data: order, dataUpdatedAt } = query;
  const hasHandoverCode = Boolean(order.driver && order.handover);
  // A narrow sheet opens with room for the plate and either the progress or the code.
  const isProgressHidden = (useIsNarrow() && hasHandoverCode) || order.isUnderReview;
  const stops = <OrderStops order={order} variant="filled" />;

  return (
    <MapScreen
      map={<TrackingMap order={order} />}
      header={order.kind !== "food" && <SafetyButton order={order} />}
      updatedAt={dataUpdatedAt}
      maxInitialHeight={INITIAL_SHEET_HEIGHT}
    >
      <StatusHeading order={order} updatedAt={dataUpdatedAt} />
      {!isProgressHidden && <OrderProgress order={order} />}
      <StaleDataNotice query={query} />
      <TrackingNotices order={order} />
      {order.driver && <DriverCard driver={order.driver} />}
      {hasHandoverCode && <HandoverCodeCard order={order} />}
      {hasActiveJob(order) && <ChatEntryRow orderId={order.id} name={order.driver.name} />}
      {!order.driver && stops}
      <PaymentLine order={order} />
      {order.canCancel && <CancelOrderButton order={order} />}
      {order.driver && stops}
      {order.canChangeDropoff && <ChangeDropoffButton order={order} />}
      <OrderTimeline order={order} variant="filled" />
      <OrderDetailsLink orderId={order.id} />
      <ReportProblemLink orderId={order.id} />
    </MapScreen>
  );
};

export default ActiveTracking;
