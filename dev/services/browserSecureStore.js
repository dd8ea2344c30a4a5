const getStorageKey = (key) => `secure:${key}`;

/** A browser has no keychain, so the preview keeps these values unencrypted in localStorage. */
export const browserSecureStore = {
  getItem: async (key) => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};
