// Each language is named in itself, so that a user who cannot read the current one finds theirs.
export const LANGUAGE_OPTIONS = [
  { value: "id", label: "Indonesia" },
  { value: "en", label: "English" },
];
