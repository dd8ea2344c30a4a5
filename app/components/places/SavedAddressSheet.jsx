import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAddress, useSaveAddress } from "../../hooks/places/useSavedAddresses";
import { confirmDeletion, confirmDiscard } from "../../stores/dialogStore";
import { getAddressIcon } from "../../utils/places";
import { Button, ChipRow, ErrorNotice, ModalSheet, TextField } from "../ui";
import DriverNoteField from "./DriverNoteField";

const MAX_LABEL_LENGTH = 30;
const MAX_TEXT_LENGTH = 300;
const PRESET_LABEL_KEYS = ["places.saved.home", "places.saved.work"];

/** Edits `draft` (`{id?, label, text, note?, lat, lng, isEdited?}`). The screen owns it, so it survives the search. */
const SavedAddressSheet = ({ draft, onChange, onChangeLocation, onClose }) => {
  const { t } = useTranslation();
  const saveMutation = useSaveAddress();
  const deleteMutation = useDeleteAddress();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const label = draft.label.trim();
  const text = draft.text.trim();
  const error = saveMutation.error ?? deleteMutation.error;

  const handleSave = () => {
    setHasSubmitted(true);
    if (label && text) {
      const { id, lat, lng } = draft;
      saveMutation.mutate({ id, label, text, note: draft.note?.trim() || null, lat, lng }, { onSuccess: onClose });
    }
  };

  const handleClose = async () => {
    if (!draft.isEdited || (await confirmDiscard("places.saved.discard"))) onClose();
  };

  const handleDelete = async () => {
    const isConfirmed = await confirmDeletion({
      title: t("places.saved.deleteTitle"),
      message: text,
    });
    if (isConfirmed) deleteMutation.mutate(draft.id, { onSuccess: onClose });
  };

  return (
    <ModalSheet
      isVisible
      title={t(draft.id ? "places.saved.edit" : "places.saved.add")}
      onClose={handleClose}
      footer={<Button title={t("common.save")} isLoading={saveMutation.isPending} onPress={handleSave} />}
    >
      <ErrorNotice error={error} />
      <TextField
        label={t("places.saved.label")}
        placeholder={t("places.saved.labelPlaceholder")}
        value={draft.label}
        onChangeText={(value) => onChange({ label: value })}
        maxLength={MAX_LABEL_LENGTH}
        error={hasSubmitted && !label ? t("places.saved.labelRequired") : undefined}
      />
      <ChipRow
        isWrapped
        options={PRESET_LABEL_KEYS.map((key) => ({ value: t(key), label: t(key), icon: getAddressIcon(t(key)) }))}
        value={label}
        onChange={(value) => onChange({ label: value })}
      />
      <TextField
        label={t("places.saved.text")}
        value={draft.text}
        onChangeText={(value) => onChange({ text: value })}
        maxLength={MAX_TEXT_LENGTH}
        error={hasSubmitted && !text ? t("places.saved.textRequired") : undefined}
      />
      <DriverNoteField value={draft.note ?? ""} onChangeText={(value) => onChange({ note: value })} />
      <Button variant="small" icon="map" title={t("places.saved.changeLocation")} onPress={onChangeLocation} />
      {draft.id && (
        <Button
          variant="danger"
          title={t("places.saved.delete")}
          isLoading={deleteMutation.isPending}
          onPress={handleDelete}
        />
      )}
    </ModalSheet>
  );
};

export default SavedAddressSheet;
