import { formatPhoneNumber, parsePhoneNumber } from "./phone";

export const MIN_WEIGHT_KG = 1;
export const MAX_WEIGHT_KG = 20;

/** Returns the weight in `text` ("2,5" or "2.5"), or null if it is not a number within the limits. */
export const parseWeightKg = (text) => {
  const match = /^(\d{1,2})(?:[.,](\d{0,2}))?\s*(?:kg)?$/i.exec(text.trim());
  const weightKg = match ? Number(`${match[1]}.${match[2] || 0}`) : NaN;
  return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG ? weightKg : null;
};

/** Returns the form's initial text, from an earlier order's `courier` details and the signed-in `user`. */
export const createParcelForm = (courier, user) => ({
  size: courier?.size ?? "S",
  weight: String(courier?.weightKg ?? MIN_WEIGHT_KG),
  senderName: courier?.senderName ?? user?.name ?? "",
  senderPhone: formatPhoneNumber(courier?.senderPhone ?? user?.phone ?? ""),
  recipientName: courier?.recipientName ?? "",
  recipientPhone: formatPhoneNumber(courier?.recipientPhone ?? ""),
  note: courier?.note ?? "",
  hasHandoverCode: courier?.hasHandoverCode ?? false,
});

/** Returns the API's `contacts`, and the names of the contact fields that are invalid, in display order. */
export const parseParcelContacts = (form) => {
  const contacts = {
    senderName: form.senderName.trim(),
    senderPhone: parsePhoneNumber(form.senderPhone),
    recipientName: form.recipientName.trim(),
    recipientPhone: parsePhoneNumber(form.recipientPhone),
  };
  return { contacts, invalidFields: Object.keys(contacts).filter((field) => !contacts[field]) };
};
