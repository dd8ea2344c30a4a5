import { expect } from "@playwright/test";

import { GAMBIR_STATION } from "./location";

/** Returns the menu of the sample restaurant with this name. Dapur Bu Sari and RM Padang Uni Lis never close. */
export const getSampleMenu = async (user, name = "Dapur Bu Sari") => {
  const query = new URLSearchParams({ lat: GAMBIR_STATION.lat, lng: GAMBIR_STATION.lng, query: name });
  const [restaurant] = (await user.api.get(`/restaurants?${query}`)).items;
  return user.api.get(`/restaurants/${restaurant.id}/menu`);
};

export const addDish = (page, t, name) => page.getByRole("button", { name: t("food.addDish", { name }) }).click();

export const getOrderButton = (page, t) =>
  page.getByRole("button", { name: new RegExp(`^${t("food.checkout.order")}(, Rp.*)?$`) });

export const openCart = (page, t) => page.getByRole("button", { name: t("food.cart.view") }).click();

export const openPricedCart = async (page, t) => {
  await openCart(page, t);
  await expect(getOrderButton(page, t)).toBeEnabled();
};

/** Runs `scenario` with a dish changed through the partner API, and restores the dish for later tests. */
export const withChangedDish = async (api, dish, changes, scenario) => {
  await api.patch(`/dev/menu-items/${dish.id}`, changes);
  try {
    await scenario();
  } finally {
    await api.patch(`/dev/menu-items/${dish.id}`, { price: dish.price, available: dish.available });
  }
};
