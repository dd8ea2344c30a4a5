import { useTranslation } from "react-i18next";

import RegistrationForm from "../../components/driver/registration/RegistrationForm";
import { PlaceholderScreen } from "../../components/ui";
import { useDriver } from "../../hooks/driver/useDriver";

/** The optional route parameter `vehicle` selects the rejected registration to correct. */
const DriverRegistrationScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useDriver();

  if (query.data) return <RegistrationForm registrations={query.data.vehicles} vehicle={route.params?.vehicle} />;

  return <PlaceholderScreen title={t("driver.registration.title")} query={query} />;
};

export default DriverRegistrationScreen;
