import { useIsFocused } from "@react-navigation/native";

import { useAvailability } from "../../hooks/driver/useAvailability";
import { useOffer } from "../../hooks/driver/useOffer";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import MapScreen from "../map/MapScreen";
import { ErrorNotice, StaleDataNotice } from "../ui";
import DebtNotice from "./DebtNotice";
import DeviceNotices from "./DeviceNotices";
import JobOutcomeCard from "./JobOutcomeCard";
import OnlineSwitch from "./OnlineSwitch";
import ServiceChips from "./ServiceChips";
import StandbyHeading from "./StandbyHeading";
import StandbyMap from "./StandbyMap";
import TodayEarningsCard from "./TodayEarningsCard";
import VehicleList from "./VehicleList";

/** Driver mode without a job. During an offer the sheet is empty, because the offer card covers it. */
const DriverStandby = ({ query }) => {
  const { data: driver, dataUpdatedAt } = query;
  const availability = useAvailability(driver);
  const openOffer = useOffer(driver);
  const offer = useIsFocused() ? openOffer : null;
  // On a small phone the switch would cover the pickup pin in the map above the offer card.
  const isSwitchHidden = useIsNarrow() && Boolean(offer);

  return (
    <MapScreen
      leading="menu"
      map={<StandbyMap offer={offer} vehicle={availability.vehicle ?? driver.vehicles[0].vehicle} />}
      header={!isSwitchHidden && <OnlineSwitch isOnline={driver.online} availability={availability} />}
      updatedAt={dataUpdatedAt}
    >
      {!offer && (
        <>
          <JobOutcomeCard />
          <StandbyHeading driver={driver} />
          <ErrorNotice error={availability.error} />
          <StaleDataNotice query={query} />
          {driver.online && <DeviceNotices />}
          <DebtNotice debt={driver} />
          {availability.vehicle && <TodayEarningsCard />}
          {availability.vehicle && <ServiceChips availability={availability} />}
          <VehicleList driver={driver} availability={availability} />
        </>
      )}
    </MapScreen>
  );
};

export default DriverStandby;
