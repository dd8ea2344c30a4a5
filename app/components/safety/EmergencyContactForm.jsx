import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { MAX_NAME_LENGTH } from "../../constants/names";
import { useEmergencyContact } from "../../hooks/safety/useEmergencyContact";
import { useEmergencyContactForm } from "../../hooks/safety/useEmergencyContactForm";
import { confirmDeletion } from "../../stores/dialogStore";
import { showToast } from "../../stores/toastStore";
import { Button, Notice, PhoneField, SheetBody, Text, TextField } from "../ui";

/** The `body` of a ModalSheet. Render it only once the contact has loaded. */
const EmergencyContactForm = ({ onClose }) => {
  const { t } = useTranslation();
  const { contact } = useEmergencyContact().data;
  const phoneRef = useRef(null);

  const closeWithToast = (message) => {
    onClose();
    showToast({ tone: "success", message });
  };
  const form = useEmergencyContactForm(contact, {
    onSaved: () => closeWithToast(t("safety.contact.saved")),
    onRemoved: () => closeWithToast(t("safety.contact.removed")),
  });

  const handleRemovePress = async () => {
    const isConfirmed = await confirmDeletion({
      title: t("safety.contact.removeTitle"),
      message: t("safety.contact.removeMessage", { name: contact.name }),
    });
    if (isConfirmed) form.removeContact();
  };

  return (
    <SheetBody
      footer={
        <>
          {form.errors.form && <Notice tone="error" message={form.errors.form} />}
          <Button title={t("common.save")} isLoading={form.isSaving} onPress={form.saveContact} />
        </>
      }
    >
      <Text color="textSecondary">{t("safety.contact.explanation")}</Text>
      <TextField
        label={t("safety.contact.name")}
        value={form.name}
        onChangeText={form.setName}
        error={form.errors.name}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current.focus()}
      />
      <PhoneField
        ref={phoneRef}
        label={t("safety.contact.phone")}
        value={form.phone}
        onChangeText={form.setPhone}
        error={form.errors.phone}
        autoComplete="off"
        onSubmitEditing={form.saveContact}
      />
      {contact && (
        <Button
          variant="link"
          icon="trash-outline"
          title={t("safety.contact.remove")}
          isLoading={form.isRemoving}
          onPress={handleRemovePress}
        />
      )}
    </SheetBody>
  );
};

export default EmergencyContactForm;
