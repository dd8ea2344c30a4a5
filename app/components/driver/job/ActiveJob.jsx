import { useTranslation } from "react-i18next";

import ChatEntryRow from "../../chat/ChatEntryRow";
import MapScreen from "../../map/MapScreen";
import OrderItems from "../../orders/OrderItems";
import OrderStops from "../../orders/OrderStops";
import ParcelDetails from "../../orders/ParcelDetails";
import { StaleDataNotice, SwitchRow } from "../../ui";
import DeviceNotices from "../DeviceNotices";
import CancelJobButton from "./CancelJobButton";
import JobContact from "./JobContact";
import JobHeading from "./JobHeading";
import JobMap from "./JobMap";
import JobNotices from "./JobNotices";
import JobPayment from "./JobPayment";
import JobStatusButton from "./JobStatusButton";
import NoShowButton from "./NoShowButton";
import ReportProblemButton from "./ReportProblemButton";
import TurnBanner from "./TurnBanner";

// A driver needs the map more than the rows below the contact and the chat.
const INITIAL_SHEET_HEIGHT = 300;
// The height of the heading, which is all that fits a short screen below the banners and the map.
const MIN_INITIAL_SHEET_HEIGHT = 120;

const ActiveJob = ({ query }) => {
  const { t } = useTranslation();
  const { data: driver, dataUpdatedAt } = query;
  const order = driver.activeJob;
  const { canCancel, canReportProblem, noShowInSeconds } = order.job;

  return (
    <MapScreen
      leading="menu"
      map={<JobMap order={order} />}
      header={<TurnBanner order={order} />}
      footer={<JobStatusButton order={order} />}
      updatedAt={dataUpdatedAt}
      minInitialHeight={MIN_INITIAL_SHEET_HEIGHT}
      maxInitialHeight={INITIAL_SHEET_HEIGHT}
    >
      <JobHeading order={order} />
      <StaleDataNotice query={query} />
      <DeviceNotices />
      <JobNotices order={order} />
      {order.food && <OrderItems order={order} variant="filled" />}
      <JobContact order={order} />
      <ChatEntryRow orderId={order.id} name={order.customerName} />
      {order.courier && <ParcelDetails order={order} variant="filled" />}
      <JobPayment order={order} />
      <OrderStops order={order} variant="filled" />
      {noShowInSeconds !== null && <NoShowButton order={order} allowedAtMs={dataUpdatedAt + noShowInSeconds * 1000} />}
      {canCancel && <CancelJobButton orderId={order.id} />}
      {canReportProblem && <ReportProblemButton order={order} />}
      <SwitchRow isDisabled value title={t("driver.online")} subtitle={t("errors.driver_has_active_job")} />
    </MapScreen>
  );
};

export default ActiveJob;
