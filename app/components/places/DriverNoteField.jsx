import { useTranslation } from "react-i18next";

import { TextField } from "../ui";

const MAX_NOTE_LENGTH = 200;

const DriverNoteField = (fieldProps) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("places.note.label")}
      placeholder={t("places.note.placeholder")}
      maxLength={MAX_NOTE_LENGTH}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
};

export default DriverNoteField;
