/** A browser has no app switcher whose preview could be hidden. */
export const browserScreenPrivacyService = {
  hidePreview: async () => {},
  showPreview: async () => {},
};
