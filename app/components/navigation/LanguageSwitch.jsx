import { LANGUAGE_OPTIONS } from "../../constants/languages";
import { useLanguage } from "../../hooks/useLanguage";
import { ChipRow } from "../ui";

const LanguageSwitch = () => {
  const { language, setLanguage } = useLanguage();

  return <ChipRow isWrapped options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />;
};

export default LanguageSwitch;
