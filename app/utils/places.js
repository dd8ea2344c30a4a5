/** Converts a search result to the `{text, lat, lng}` that orders and saved addresses store. */
export const toLocation = ({ name, lat, lng }) => ({ text: name, lat, lng });

/** Copies only the fields of a location, because the API refuses unknown ones. */
export const copyLocation = ({ text, lat, lng }) => ({ text, lat, lng });

const HOME_LABEL_PATTERN = /^(rumah|home|kos|apartemen)/i;
const WORK_LABEL_PATTERN = /^(kantor|work|office)/i;

export const isHomeLabel = (label) => HOME_LABEL_PATTERN.test(label);

export const getAddressIcon = (label) => {
  if (isHomeLabel(label)) return "home";
  return WORK_LABEL_PATTERN.test(label) ? "briefcase" : "bookmark";
};
