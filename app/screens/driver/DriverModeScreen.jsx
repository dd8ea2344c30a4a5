import { useTranslation } from "react-i18next";

import DriverIntro from "../../components/driver/DriverIntro";
import DriverStandby from "../../components/driver/DriverStandby";
import ActiveJob from "../../components/driver/job/ActiveJob";
import MapScreenSkeleton from "../../components/map/MapScreenSkeleton";
import { BlockSkeleton, PlaceholderScreen } from "../../components/ui";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useDriver } from "../../hooks/driver/useDriver";

const INTRO_SKELETON_HEIGHTS = [280, 56, 56, 56];

const DriverModeScreen = () => {
  const { t } = useTranslation();
  const query = useDriver();
  const driver = query.data;
  const user = useCurrentUser().data;

  if (!driver && !query.isError && user?.isDriver) return <MapScreenSkeleton leading="menu" />;
  if (!driver) {
    return (
      <PlaceholderScreen
        title={t("common.drawer.DriverMode")}
        query={query}
        skeleton={<BlockSkeleton blockHeights={INTRO_SKELETON_HEIGHTS} />}
      />
    );
  }
  if (driver.vehicles.length === 0) return <DriverIntro />;

  return driver.activeJob ? <ActiveJob key={driver.activeJob.id} query={query} /> : <DriverStandby query={query} />;
};

export default DriverModeScreen;
