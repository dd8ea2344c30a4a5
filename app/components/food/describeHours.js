import i18n from "../../locales";
import { formatTime } from "../../utils/dates";

const formatLocalTime = (localTime) => formatTime(`2000-01-01T${localTime}`);

/** Says when an open restaurant closes, or when a closed one opens. */
export const describeHours = ({ isOpen, isAcceptingOrders, opensAt, closesAt }) => {
  const isAllDay = opensAt === closesAt;
  if (isOpen) {
    return isAllDay ? i18n.t("food.hours.allDay") : i18n.t("food.hours.closesAt", { time: formatLocalTime(closesAt) });
  }
  return isAcceptingOrders && !isAllDay
    ? i18n.t("food.hours.opensAt", { time: formatLocalTime(opensAt) })
    : i18n.t("food.hours.paused");
};
