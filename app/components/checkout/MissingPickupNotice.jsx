import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Notice } from "../ui";

/** Asks for a manual pickup when the current location is denied or unavailable. A failed request offers a retry. */
const MissingPickupNotice = ({ stops, service }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { failedLookup } = stops;
  if (stops.pickup || stops.isLocating) return null;

  if (failedLookup) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(failedLookup.error)}
        actionTitle={t("common.retry")}
        onActionPress={() => failedLookup.refetch()}
      />
    );
  }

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
