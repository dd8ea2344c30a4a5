import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_OPTIONS } from "../../constants/languages";
import { useLanguage } from "../../hooks/useLanguage";
import { ListRow, ModalSheet, OptionRow } from "../ui";

const LanguageRow = (rowProps) => {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectLanguage = (value) => {
    setLanguage(value);
    setIsSheetOpen(false);
  };

  return (
    <>
      <ListRow
        icon="language"
        title={t("common.language")}
        value={LANGUAGE_OPTIONS.find(({ value }) => value === language).label}
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      <ModalSheet isVisible={isSheetOpen} title={t("common.language")} onClose={() => setIsSheetOpen(false)}>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <OptionRow key={value} title={label} isSelected={value === language} onPress={() => selectLanguage(value)} />
        ))}
      </ModalSheet>
    </>
  );
};

export default LanguageRow;
