import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSafetyAlert } from "../../hooks/safety/useSafetyAlert";
import { ModalSheet } from "../ui";
import EmergencyActions from "./EmergencyActions";
import EmergencyContactForm from "./EmergencyContactForm";
import EmergencyContactRow from "./EmergencyContactRow";
import ShareRows from "./ShareRows";

const SafetySheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  // Held here, so that the outcome of an alert outlasts the contact form.
  const alert = useSafetyAlert(order.id);
  const [isEditingContact, setIsEditingContact] = useState(false);
  const closeContactForm = () => setIsEditingContact(false);

  if (isEditingContact) {
    return (
      <ModalSheet
        isVisible
        title={t("safety.contact.title")}
        onClose={closeContactForm}
        body={<EmergencyContactForm onClose={closeContactForm} />}
      />
    );
  }

  return (
    <ModalSheet isVisible title={t("safety.title")} onClose={onClose} footer={<EmergencyActions alert={alert} />}>
      <View>
        {order.canShare && <ShareRows order={order} />}
        <EmergencyContactRow onEdit={() => setIsEditingContact(true)} />
      </View>
    </ModalSheet>
  );
};

export default SafetySheet;
