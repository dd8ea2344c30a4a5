import { useTranslation } from "react-i18next";

import { useExternalApps } from "../../../hooks/driver/useExternalApps";
import { formatJobTitle, isBeforePickup, isDriverTravelling } from "../../../utils/orders";
import { IconButton } from "../../ui";
import SheetHeading from "../SheetHeading";

const JobHeading = ({ order }) => {
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  const [stop, note] = isBeforePickup(order) ? [order.pickup, order.pickupNote] : [order.dropoff, order.dropoffNote];

  const navigateButton = (
    <IconButton
      variant="tinted"
      icon="navigate"
      label={t("driver.job.navigate")}
      onPress={() => openDirections(stop, order.vehicle)}
    />
  );

  return (
    <SheetHeading
      title={formatJobTitle(order)}
      message={[stop.text, note].filter(Boolean).join(", ")}
      trailing={isDriverTravelling(order) && navigateButton}
    />
  );
};

export default JobHeading;
