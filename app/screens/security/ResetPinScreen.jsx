import { useTranslation } from "react-i18next";

import PinReset from "../../components/security/PinReset";
import { Screen } from "../../components/ui";

const ResetPinScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const goBack = () => navigation.goBack();

  return (
    <Screen isScrollable title={t("security.change.title")}>
      <PinReset onDone={goBack} onCancel={goBack} />
    </Screen>
  );
};

export default ResetPinScreen;
