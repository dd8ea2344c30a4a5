import dayjs from "dayjs";
import "dayjs/locale/id";

import i18n from "../locales";

const ZONE_NAMES_BY_OFFSET_MINUTES = { 420: "WIB", 480: "WITA", 540: "WIT" };

const formatWithPattern = (timestamp, pattern) =>
  dayjs(timestamp).locale(i18n.t("common.formats.locale")).format(pattern);

export const formatTime = (timestamp) => formatWithPattern(timestamp, i18n.t("common.formats.time"));

export const formatDate = (timestamp) => formatWithPattern(timestamp, "D MMMM YYYY");

export const formatMonth = (timestamp) => formatWithPattern(timestamp, "MMM YYYY");

export const formatWeekday = (timestamp) => formatWithPattern(timestamp, "ddd");

/** Formats in the device's time zone, and names that zone if it is Indonesian. */
export const formatDateTime = (timestamp) => {
  const zoneName = ZONE_NAMES_BY_OFFSET_MINUTES[dayjs(timestamp).utcOffset()] ?? "";
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}\u00a0${zoneName}`.trim();
};

const isToday = (timestamp) => dayjs().isSame(timestamp, "day");

export const formatDayLabel = (timestamp) => {
  if (isToday(timestamp)) return i18n.t("common.today");
  if (dayjs().subtract(1, "day").isSame(timestamp, "day")) return i18n.t("common.yesterday");
  return formatDate(timestamp);
};

export const formatUpdatedAt = (timestamp) =>
  isToday(timestamp)
    ? i18n.t("common.updatedAtTime", { time: formatTime(timestamp) })
    : i18n.t("common.updatedAtDate", { date: formatWithPattern(timestamp, "D MMM"), time: formatTime(timestamp) });
