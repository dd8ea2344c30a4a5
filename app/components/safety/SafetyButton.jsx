import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, ModalSheet } from "../ui";
import EmergencyActions from "./EmergencyActions";
import EmergencyContactRow from "./EmergencyContactRow";
import ShareRows from "./ShareRows";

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
      <ModalSheet
        isVisible={isOpen}
        title={t("safety.title")}
        onClose={() => setIsOpen(false)}
        footer={<EmergencyActions orderId={order.id} />}
      >
        <View>
          {order.canShare && <ShareRows order={order} />}
          <EmergencyContactRow />
        </View>
      </ModalSheet>
    </>
  );
};

export default SafetyButton;
