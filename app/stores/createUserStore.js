import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getCurrentUserStorage } from "./userStorage";

const userStores = [];

const storage = createJSONStorage(() => ({
  getItem: (name) => getCurrentUserStorage().getItem(name),
  setItem: (name, value) => getCurrentUserStorage().setItem(name, value),
  removeItem: (name) => getCurrentUserStorage().removeItem(name),
}));

/** Creates a zustand store that is reset on sign-out. With `persistOptions` (`name` at least) it survives a restart. */
export const createUserStore = (initializer, persistOptions) => {
  const store = create(persistOptions ? persist(initializer, { ...persistOptions, storage }) : initializer);
  userStores.push(store);
  return store;
};

export const rehydrateUserStores = () => Promise.all(userStores.map((store) => store.persist?.rehydrate()));

export const resetUserStores = () => userStores.forEach((store) => store.setState(store.getInitialState(), true));
