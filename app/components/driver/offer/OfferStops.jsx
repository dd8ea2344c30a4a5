import { useTranslation } from "react-i18next";

import { formatDistance, formatDuration } from "../../../utils/units";
import OrderStops from "../../orders/OrderStops";

const formatLeg = (distanceKm, durationSeconds) => ({
  distance: formatDistance(distanceKm),
  duration: formatDuration(durationSeconds),
});

const OfferStops = ({ offer }) => {
  const { t } = useTranslation();
  const pickupNote = t("driver.offer.pickupLeg", formatLeg(offer.pickupDistanceKm, offer.pickupDurationSeconds));
  const dropoffNote = t("driver.offer.tripLeg", formatLeg(offer.distanceKm, offer.durationSeconds));

  return <OrderStops variant="filled" order={{ ...offer, pickupNote, dropoffNote }} />;
};

export default OfferStops;
