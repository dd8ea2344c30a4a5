import { useEffect } from "react";

import { useDriver } from "../../hooks/driver/useDriver";
import { useJobSession } from "../../hooks/driver/useJobSession";
import { useLocationReporting } from "../../hooks/driver/useLocationReporting";
import { useOffer } from "../../hooks/driver/useOffer";
import { setLockDeferred } from "../../stores/securityStore";
import OfferLayer from "./offer/OfferLayer";

const DriverSession = ({ driver }) => {
  const offer = useOffer(driver);
  useLocationReporting(driver.online);
  useJobSession(driver.activeJob?.id);
  useEffect(() => {
    setLockDeferred(driver.online);
  }, [driver.online]);

  return offer && <OfferLayer key={offer.id} offer={offer} />;
};

/** Everything that an online driver needs on every screen: location reports, the offer card and the job's return. */
const DriverOverlay = () => {
  const { data: driver } = useDriver();
  return driver?.vehicles.length > 0 ? <DriverSession driver={driver} /> : null;
};

export default DriverOverlay;
