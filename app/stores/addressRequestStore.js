import { createUserStore } from "./createUserStore";

// Holds the callback of the open address search, because navigation params must stay serializable.
const useAddressRequestStore = createUserStore(() => ({ resolveRequest: null }));

/** Resolves the open request, if there is one, with `{text, lat, lng}` or with null for no choice. */
export const resolveAddressRequest = (location) => {
  useAddressRequestStore.getState().resolveRequest?.(location);
  useAddressRequestStore.setState({ resolveRequest: null });
};

export const createAddressRequest = () => {
  resolveAddressRequest(null);
  return new Promise((resolveRequest) => useAddressRequestStore.setState({ resolveRequest }));
};
