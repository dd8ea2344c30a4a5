import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { deleteEmergencyContact, saveEmergencyContact } from "../../api/generated/operations";
import { formatPhoneNumber, parsePhoneNumber } from "../../utils/phone";
import { useErrorMessage } from "../useErrorMessage";
import { useSingleMutation } from "../useSingleMutation";
import { EMERGENCY_CONTACT_KEY } from "./useEmergencyContact";

/** The state of the form that replaces or removes `contact`. Field errors appear after the first `saveContact()`. */
export const useEmergencyContactForm = (contact, { onSaved, onRemoved }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const [name, setName] = useState(contact?.name ?? "");
  const [phone, setPhone] = useState(formatPhoneNumber(contact?.phone ?? ""));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const saveMutation = useSingleMutation({
    mutationFn: (body) => saveEmergencyContact({ body }),
    onSuccess: (data) => {
      queryClient.setQueryData(EMERGENCY_CONTACT_KEY, data);
      onSaved();
    },
  });
  const removeMutation = useSingleMutation({
    mutationFn: () => deleteEmergencyContact(),
    onSuccess: () => {
      queryClient.setQueryData(EMERGENCY_CONTACT_KEY, { contact: null });
      onRemoved();
    },
  });

  const body = { name: name.trim(), phone: parsePhoneNumber(phone) };
  const requestError = saveMutation.error ?? removeMutation.error;

  return {
    name,
    phone,
    setName,
    setPhone,
    isSaving: saveMutation.isPending,
    isRemoving: removeMutation.isPending,
    removeContact: () => removeMutation.mutate(),
    saveContact: () => {
      setHasSubmitted(true);
      if (body.name && body.phone) saveMutation.mutate(body);
    },
    errors: {
      name: hasSubmitted && !body.name ? t("safety.contact.nameRequired") : undefined,
      phone: hasSubmitted && !body.phone ? t("safety.contact.phoneInvalid") : undefined,
      form: requestError && getErrorMessage(requestError),
    },
  };
};
