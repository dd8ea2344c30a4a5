import {
  expect,
  expectText,
  failRequests,
  holdRequests,
  navigate,
  pressButton,
  rewriteResponses,
  setOffline,
  test,
} from "../support";
import { addDish, getOrderButton, getSampleMenu, openCart, openPricedCart, withChangedDish } from "../support/food";
import { setDeviceLocation } from "../support/location";

const MENU_PATH = /\/menu$/;
const DISH_NAME = "Nasi Goreng Spesial";
const PAUSED_RESTAURANT_NAME = "Nasi Uduk Mpok Ida";
const LONG_RESTAURANT_NAME = "Rumah Makan Sederhana Bu Hajjah Sari Wulandari Cabang Kebon Sirih Timur";
const LONG_DISH = {
  name: "Paket Tumpeng Nasi Kuning Komplet untuk Syukuran Lima Puluh Orang",
  description: "Ayam goreng, perkedel, urap, telur balado, kering tempe, abon, dan sambal goreng ati",
  price: 10_000_000,
  thumbnailUrl: null,
};

const waitForSkeleton = (page) => expect(page.getByRole("progressbar").last()).toBeVisible();

const lengthenMenu = (page) =>
  rewriteResponses(page, MENU_PATH, ({ restaurant, items: [first, second, ...rest], ...menu }) => ({
    ...menu,
    restaurant: { ...restaurant, name: LONG_RESTAURANT_NAME },
    items: [first, { ...second, ...LONG_DISH }, ...rest],
  }));

const openMenu = async ({ page, isExtreme, createUser, openApp }) => {
  const user = await createUser({ balance: 248_500 });
  const menu = await getSampleMenu(user);
  if (isExtreme) await lengthenMenu(page);
  await openApp(user, { route: "Menu", params: { restaurantId: menu.restaurant.id } });
  return { user, menu };
};

test("restaurant list", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  const stopHolding = await holdRequests(page, "/restaurants");
  await openApp(await createUser(), { route: "RestaurantList" });
  await waitForSkeleton(page);
  await capture("list-loading");

  await stopHolding();
  await rewriteResponses(page, "/restaurants", (list) => {
    if (isExtreme && list.items[0]) Object.assign(list.items[0], { name: LONG_RESTAURANT_NAME, photoUrl: null });
    const pausedRestaurant = list.items.find(({ name }) => name === PAUSED_RESTAURANT_NAME);
    if (pausedRestaurant) Object.assign(pausedRestaurant, { isOpen: false, isAcceptingOrders: false });
    return list;
  });
  await page.getByRole("searchbox").fill("nasi goreng");
  await expectText(page, DISH_NAME);
  await capture("list-search");

  await page.getByRole("searchbox").fill("kaviar");
  await expectText(page, t("food.noMatches.title"));
  await capture("list-no-matches");

  await pressButton(page, t("food.noMatches.action"));
  await expectText(page, "RM Padang Uni Lis");
  await capture("list");

  await setOffline(page);
  await expectText(page, t("common.offline"));
  await capture("list-offline");
});

test("restaurant list without results", async ({ page, t, createUser, openApp, capture }) => {
  const stopFailing = await failRequests(page, "/restaurants");
  await openApp(await createUser(), { route: "RestaurantList" });
  await expectText(page, t("common.loadFailed"));
  await capture("list-failed");

  await stopFailing();
  await rewriteResponses(page, "/restaurants", () => ({ items: [], nextCursor: null }));
  await pressButton(page, t("common.retry"));
  await expectText(page, t("food.noRestaurants.title"));
  await capture("list-empty");
});

test("restaurant list without location", async ({ page, t, createUser, openApp, capture }) => {
  await setDeviceLocation(page, { permission: "denied" });
  await openApp(await createUser(), { route: "RestaurantList" });
  await expectText(page, t("food.address.missing"));
  await capture("list-location-denied");
});

test("menu", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  const { user } = await openMenu({ page, isExtreme, createUser, openApp });
  await addDish(page, t, DISH_NAME);
  await capture("menu");

  await page.getByText(t("food.soldOut"), { exact: true }).scrollIntoViewIfNeeded();
  await capture("menu-scrolled");

  await page.getByText(isExtreme ? LONG_DISH.name : DISH_NAME).click();
  await page.getByLabel(t("food.note.label")).fill("Tidak pedas, acar dipisah");
  await capture("menu-dish");
  await pressButton(page, /, Rp/);

  const { restaurant } = await getSampleMenu(user, "RM Padang Uni Lis");
  await navigate(page, "Menu", { restaurantId: restaurant.id });
  await addDish(page, t, "Nasi Rendang");
  await expectText(page, t("food.cart.replaceTitle"));
  await capture("menu-replace-cart");
});

test("menu states", async ({ page, t, createUser, openApp, capture }) => {
  const stopHolding = await holdRequests(page, MENU_PATH);
  const { menu } = await openMenu({ page, createUser, openApp });
  await waitForSkeleton(page);
  await capture("menu-loading");

  await stopHolding();
  const stopFailing = await failRequests(page, MENU_PATH);
  await page.reload();
  await navigate(page, "Menu", { restaurantId: menu.restaurant.id });
  await expectText(page, t("common.loadFailed"));
  await capture("menu-failed");

  await stopFailing();
  const hours = { isOpen: false, opensAt: "17:00", closesAt: "02:00" };
  await rewriteResponses(page, MENU_PATH, (body) => ({ ...body, restaurant: { ...body.restaurant, ...hours } }));
  await pressButton(page, t("common.retry"));
  await expectText(page, t("food.closedNotice"));
  await capture("menu-closed");

  await setOffline(page);
  await expectText(page, t("common.offline"));
  await capture("menu-offline");
});

test("checkout", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  await openMenu({ page, isExtreme, createUser, openApp });
  await addDish(page, t, DISH_NAME);
  await addDish(page, t, isExtreme ? LONG_DISH.name : "Ayam Goreng Kremes");
  await openPricedCart(page, t);
  await capture("checkout");

  await pressButton(page, t("promos.choose"));
  await page.getByLabel(t("promos.codeLabel")).fill("diskon99");
  await page.getByRole("button", { name: t("promos.apply"), exact: true }).click();
  await expectText(page, t("errors.promo_unknown"));
  await capture("checkout-promo-picker");

  await page.getByRole("radio", { name: "KENYANG30" }).click();
  await page.getByText(t("checkout.discount")).scrollIntoViewIfNeeded();
  await expect(getOrderButton(page, t)).toBeEnabled();
  await capture("checkout-promo");

  await setOffline(page);
  await expect(getOrderButton(page, t)).toBeDisabled();
  await capture("checkout-offline");

  await setOffline(page, false);
  await holdRequests(page, "/orders");
  await getOrderButton(page, t).click();
  await capture("checkout-submitting");
});

test("checkout with an unusable promo", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: 248_500 }), {
    route: "RestaurantList",
    params: { promoCode: "KENYANG30" },
  });
  await page.getByText("Dapur Bu Sari").click();
  await addDish(page, t, DISH_NAME);
  await openPricedCart(page, t);
  await expectText(page, t("checkout.promoOmitted", { code: "KENYANG30" }));
  await capture("checkout-promo-omitted");
});

test("checkout with an unknown outcome", async ({ page, t, createUser, openApp, capture }) => {
  await openMenu({ page, createUser, openApp });
  await addDish(page, t, DISH_NAME);
  await openPricedCart(page, t);
  await failRequests(page, "/orders");
  await holdRequests(page, /^\/idempotency-keys/);
  await getOrderButton(page, t).click();
  await expectText(page, t("checkout.checking"));
  await capture("checkout-checking");
});

test("checkout problems", async ({ page, t, api, createUser, openApp, capture }) => {
  const { menu } = await openMenu({ page, createUser, openApp });
  await addDish(page, t, DISH_NAME);
  await addDish(page, t, menu.items[1].name);

  await withChangedDish(api, menu.items[0], { price: 30_000 }, () =>
    withChangedDish(api, menu.items[1], { available: false }, async () => {
      await openCart(page, t);
      await expectText(page, t("errors.dish_unavailable"));
      await page.getByText(t("food.checkout.lineSoldOut"), { exact: true }).last().scrollIntoViewIfNeeded();
      await capture("checkout-changed-dishes");
    }),
  );

  await api.patch(`/dev/restaurants/${menu.restaurant.id}`, { isAcceptingOrders: false });
  try {
    await pressButton(page, t("food.removeDish", { name: menu.items[1].name }));
    await expectText(page, t("food.checkout.closed"));
    await capture("checkout-closed");
  } finally {
    await api.patch(`/dev/restaurants/${menu.restaurant.id}`, { isAcceptingOrders: true });
  }

  await pressButton(page, t("common.decrease", { label: DISH_NAME }));
  await expectText(page, t("food.cart.emptyTitle"));
  await capture("checkout-empty");
});
