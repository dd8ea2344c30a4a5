import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

const COUNTRY = "ID";

/** Returns the Indonesian mobile number in `text` in E.164 form, or null if it holds none. */
export const parsePhoneNumber = (text) => {
  // Numbers copied from contacts carry directional marks and non-breaking hyphens.
  const phoneNumber = parsePhoneNumberFromString(text.replace(/[^\da-z+]/gi, ""), {
    defaultCountry: COUNTRY,
    extract: false,
  });
  return phoneNumber?.country === COUNTRY && phoneNumber.isValid() ? phoneNumber.number : null;
};

/** Formats "+6281234500123" as "0812-3450-0123". */
export const formatPhoneNumber = (phone) => parsePhoneNumberFromString(phone, COUNTRY)?.formatNational() ?? phone;
