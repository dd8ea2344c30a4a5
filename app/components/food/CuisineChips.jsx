import { useTranslation } from "react-i18next";

import { ChipRow } from "../ui";

const CUISINES = [
  "indonesian",
  "padang",
  "chicken",
  "noodles",
  "satay",
  "drinks",
  "snacks",
  "seafood",
  "chinese",
  "japanese",
  "korean",
  "western",
  "healthy",
  "other",
];

const CuisineChips = (chipRowProps) => {
  const { t } = useTranslation();
  const options = CUISINES.map((cuisine) => ({ value: cuisine, label: t(`food.cuisines.${cuisine}`) }));

  return <ChipRow options={[{ value: null, label: t("food.all") }, ...options]} {...chipRowProps} />;
};

export default CuisineChips;
