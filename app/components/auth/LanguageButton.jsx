import { useTranslation } from "react-i18next";

import { useLanguage } from "../../hooks/useLanguage";
import { Button } from "../ui";

/** Shows the current language and switches to the other one. */
const LanguageButton = ({ style }) => {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();

  return (
    <Button
      variant="link"
      icon="globe-outline"
      title={language.toUpperCase()}
      label={t("auth.switchLanguage")}
      style={style}
      onPress={() => setLanguage(language === "id" ? "en" : "id")}
    />
  );
};

export default LanguageButton;
