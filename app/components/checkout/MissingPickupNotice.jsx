import { useTranslation } from "react-i18next";

import { Notice } from "../ui";

/** Asks for a manual pickup when the current location is denied or unavailable. */
const MissingPickupNotice = ({ stops, service }) => {
  const { t } = useTranslation();
  if (stops.pickup || stops.isLocating) return null;

  return (
    <Notice
      icon="navigate-circle"
      message={t(stops.isLocationDenied ? "places.permission.denied" : "checkout.pickupUnknown")}
      actionTitle={t(`${service}.choosePickup`)}
      onActionPress={stops.choosePickup}
    />
  );
};

export default MissingPickupNotice;
