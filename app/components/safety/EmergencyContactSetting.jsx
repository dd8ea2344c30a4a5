import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ModalSheet } from "../ui";
import EmergencyContactForm from "./EmergencyContactForm";
import EmergencyContactRow from "./EmergencyContactRow";

/** The emergency contact's row on a screen, and the sheet that it opens. */
const EmergencyContactSetting = (rowProps) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <EmergencyContactRow onEdit={() => setIsEditing(true)} {...rowProps} />
      <ModalSheet
        isVisible={isEditing}
        title={t("safety.contact.title")}
        onClose={closeSheet}
        body={<EmergencyContactForm onClose={closeSheet} />}
      />
    </>
  );
};

export default EmergencyContactSetting;
