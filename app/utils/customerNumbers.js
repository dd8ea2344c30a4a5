import { formatPhoneNumber, parsePhoneNumber } from "./phone";

// Spaces, dots, hyphens, dashes, and the invisible direction marks that come with pasted text.
const SEPARATOR_PATTERN = /[\s.\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g;
const PHONE_PREFIX_LENGTH = 4;

export const NO_BREAK_SPACE = "\u00A0";

/** Returns the digits of a number that fits a provider's `numberFormat`, or null. A phone number starts with 08. */
export const parseCustomerNumber = (text, { type, minLength, maxLength }) => {
  if (type === "phone") return parsePhoneNumber(text)?.replace("+62", "0") ?? null;
  const digits = text.replace(SEPARATOR_PATTERN, "");
  return /^\d+$/.test(digits) && digits.length >= minLength && digits.length <= maxLength ? digits : null;
};

/** Returns the operator prefix, such as "0812", of a partly typed phone number, or null while it is too short. */
export const getPhonePrefix = (text) => {
  const nationalNumber = text.replace(/\D/g, "").replace(/^(62)?0?/, "0");
  return nationalNumber.length >= PHONE_PREFIX_LENGTH ? nationalNumber.slice(0, PHONE_PREFIX_LENGTH) : null;
};

/** Groups by four characters. A single last character joins the group before it. */
export const formatInGroups = (code, separator = " ") => code.replace(/(.{4})(?=..)/g, `$1${separator}`);

export const formatCustomerNumber = ({ provider, customerNumber, secondaryId }) => {
  if (provider.numberFormat.type === "phone") return formatPhoneNumber(customerNumber);
  return secondaryId ? `${customerNumber} (${secondaryId})` : formatInGroups(customerNumber, NO_BREAK_SPACE);
};
