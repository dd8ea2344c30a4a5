import { useTranslation } from "react-i18next";

import DriverIntro from "../../components/driver/DriverIntro";
import DriverStandby from "../../components/driver/DriverStandby";
import ActiveJob from "../../components/driver/job/ActiveJob";
import { QueryView, Screen } from "../../components/ui";
import { useDriver } from "../../hooks/driver/useDriver";

const DriverModeScreen = () => {
  const { t } = useTranslation();
  const query = useDriver();
  const driver = query.data;

  if (!driver) {
    return (
      <Screen isScrollable title={t("common.drawer.DriverMode")}>
        <QueryView query={query} />
      </Screen>
    );
  }
  if (driver.vehicles.length === 0) return <DriverIntro />;

  return driver.activeJob ? <ActiveJob key={driver.activeJob.id} query={query} /> : <DriverStandby query={query} />;
};

export default DriverModeScreen;
