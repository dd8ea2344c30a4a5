const SEPARATOR_PATTERN = /[\s.-]/g;
const PLATE_PATTERN = /^([A-Z]{1,2})([1-9]\d{0,3})([A-Z]{0,3})$/;

/** Returns a plate typed in any case and with any separators as "B 1234 XYZ", or null if it is not a plate. */
export const parsePlate = (text) =>
  PLATE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, "").toUpperCase())?.slice(1).join(" ").trim() ?? null;
