import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { formatRupiah } from "../utils/money";
import en from "./en";
import id from "./id";

export const DEFAULT_LANGUAGE = "id";
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** A file's name is its key prefix, and the `errors` objects of all files are merged under `errors`. */
const mergeFiles = (files) => ({
  ...files,
  errors: Object.assign({}, files.errors, ...Object.values(files).map((file) => file.errors)),
});

export const translations = { id: mergeFiles(id), en: mergeFiles(en) };

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { id: { translation: translations.id }, en: { translation: translations.en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add("rupiah", (amount) => formatRupiah(amount));
i18n.services.formatter.add("minutes", (seconds) => Math.ceil(seconds / SECONDS_PER_MINUTE));
i18n.services.formatter.add("hours", (seconds) => Math.ceil(seconds / SECONDS_PER_HOUR));

export default i18n;
