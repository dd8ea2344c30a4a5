import { useRef, useState } from "react";

import { createParcelForm, parseParcelContacts, parseWeightKg } from "../../utils/parcelForm";
import { useCurrentUser } from "../auth/useCurrentUser";

const CHOICE_FIELDS = ["size", "hasHandoverCode"];

/**
 * The parcel's fields. Contact errors appear after the first `validateContacts()`, which also focuses the first of
 * them.
 */
export const useParcelForm = (prefilledCourier) => {
  const { data: user } = useCurrentUser();
  const [changes, setChanges] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputsRef = useRef({});
  const values = { ...createParcelForm(prefilledCourier, user), ...changes };
  const { contacts, invalidFields } = parseParcelContacts(values);

  const setValue = (field, value) => setChanges((current) => ({ ...current, [field]: value }));
  const focusField = (field) => inputsRef.current[field]?.focus();

  return {
    values,
    weightKg: parseWeightKg(values.weight),
    courier: { ...contacts, note: values.note.trim() || null, hasHandoverCode: values.hasHandoverCode },
    hasTypedText: Object.keys(changes).some((field) => !CHOICE_FIELDS.includes(field) && changes[field] !== ""),
    setValue,
    focusField,
    isInvalid: (field) => hasSubmitted && invalidFields.includes(field),
    getFieldProps: (field) => ({
      value: values[field],
      onChangeText: (value) => setValue(field, value),
      ref: (input) => {
        inputsRef.current[field] = input;
      },
    }),
    validateContacts: () => {
      setHasSubmitted(true);
      focusField(invalidFields[0]);
      return invalidFields.length === 0;
    },
  };
};
