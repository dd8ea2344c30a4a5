import { getLocales } from "expo-localization";

import { DEFAULT_LANGUAGE, translations } from "./index";

export const getDeviceLanguage = () =>
  getLocales()
    // Android reports Indonesian as "in" before version 15.
    .map(({ languageCode }) => (languageCode === "in" ? "id" : languageCode))
    .find((languageCode) => languageCode in translations) ?? DEFAULT_LANGUAGE;
