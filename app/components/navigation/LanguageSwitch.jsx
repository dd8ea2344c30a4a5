import { useLanguage } from "../../hooks/useLanguage";
import { ChipRow } from "../ui";

// Each language is named in itself, so that a user who cannot read the current one finds theirs.
const LANGUAGE_OPTIONS = [
  { value: "id", label: "Indonesia" },
  { value: "en", label: "English" },
];

const LanguageSwitch = ({ style }) => {
  const { language, setLanguage } = useLanguage();

  return <ChipRow isWrapped options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} style={style} />;
};

export default LanguageSwitch;
