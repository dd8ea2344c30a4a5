import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui";
import SafetySheet from "./SafetySheet";

/** The shield on the map of a ride or parcel, and the sheet that it opens. */
const SafetyButton = ({ order }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="floating"
        icon="shield-checkmark"
        label={t("safety.title")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SafetySheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default SafetyButton;
