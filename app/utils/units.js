import i18n from "../locales";

export const formatDecimal = (value) => value.toFixed(1).replace(".", i18n.t("common.formats.decimalSeparator"));

export const formatDistance = (distanceKm) => `${formatDecimal(distanceKm)} km`;

/** Formats a distance under 1 km in steps of 10 m. */
export const formatMeters = (distanceMeters) => {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  return roundedMeters < 1000 ? `${roundedMeters} m` : formatDistance(distanceMeters / 1000);
};

export const formatDuration = (durationSeconds) => {
  const totalMinutes = Math.max(1, Math.round(durationSeconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [hours > 0 && i18n.t("common.hours", { hours }), minutes > 0 && i18n.t("common.minutes", { minutes })];
  return parts.filter(Boolean).join(" ");
};

/** Formats 245 as "4:05". */
export const formatCountdown = (seconds) => {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
};
