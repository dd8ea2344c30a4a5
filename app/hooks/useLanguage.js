import { useTranslation } from "react-i18next";

import { usePreferencesStore } from "../stores/preferencesStore";

export const useLanguage = () => {
  const { i18n } = useTranslation();

  const setLanguage = (language) => {
    usePreferencesStore.setState({ language });
    i18n.changeLanguage(language);
  };

  return { language: i18n.language, setLanguage };
};
