import { expect, getBalance, navigate, pressButton, test } from "./support";
import { addDish, getOrderButton, getSampleMenu, openCart, openPricedCart, withChangedDish } from "./support/food";
import { advanceOrder, createDriver } from "./support/orders";

const DISH_NAME = "Nasi Goreng Spesial";

const getLatestOrder = async (user) => (await user.api.get("/orders")).items[0];

const placeOrder = async (page, t, user) => {
  await getOrderButton(page, t).click();
  await expect.poll(() => getLatestOrder(user)).toBeDefined();
  return getLatestOrder(user);
};

const openMenu = async (user, openApp) => {
  const menu = await getSampleMenu(user);
  await openApp(user, { route: "Menu", params: { restaurantId: menu.restaurant.id } });
  return menu;
};

test("acceptance 7: Food order", async ({ page, t, api, createUser, openApp }) => {
  const user = await createUser({ balance: 100_000 });
  await openApp(user);
  await pressButton(page, /^Food$/);
  await pressButton(page, /Dapur Bu Sari/);
  await addDish(page, t, DISH_NAME);
  await openPricedCart(page, t);
  const order = await placeOrder(page, t, user);
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 67_000, heldAmount: 33_000 });

  await api.post(`/dev/orders/${order.id}/restaurant-status`, { status: "rejected", reason: "Nasi sudah habis" });

  await expect(page.getByText("Nasi sudah habis")).toBeVisible();
  expect(await getLatestOrder(user)).toMatchObject({ status: "cancelled", restaurantStatus: "rejected" });
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 100_000, heldAmount: 0 });
  await navigate(page, "Home");
  await expect(page.getByRole("button", { name: "Balance Rp100.000" })).toBeVisible();
});

for (const { method, customerBalance, driverBalance } of [
  { method: "Balance", customerBalance: 59_400, driverBalance: 6_400 },
  { method: "Cash", customerBalance: 100_000, driverBalance: 15_800 },
]) {
  test(`food with a promo is delivered and paid by ${method}`, async ({ page, t, api, createUser, openApp }) => {
    const [user, driver] = [await createUser({ balance: 100_000 }), await createDriver()];
    await openMenu(user, openApp);
    await addDish(page, t, DISH_NAME);
    await pressButton(page, t("common.increase", { label: DISH_NAME }));
    await openPricedCart(page, t);
    await pressButton(page, /^Payment method/);
    await page.getByRole("radio", { name: method }).click();
    await pressButton(page, /Use a promo/);
    await page.getByRole("radio", { name: "KENYANG30" }).click();
    await expect(getOrderButton(page, t)).toHaveAccessibleName("Order, Rp40.600");
    const order = await placeOrder(page, t, user);

    await api.post(`/dev/orders/${order.id}/restaurant-status`, { status: "confirmed" });
    await api.post(`/dev/orders/${order.id}/restaurant-status`, { status: "ready" });
    await advanceOrder(order, driver, "completed");

    expect(await getLatestOrder(user)).toMatchObject({ status: "completed", discount: 17_400, total: 40_600 });
    expect(await getBalance(user)).toBe(customerBalance);
    expect(await getBalance(driver)).toBe(driverBalance);
  });
}

test("a price rise at checkout holds nothing until it is confirmed", async ({ page, t, api, createUser, openApp }) => {
  const user = await createUser({ balance: 100_000 });
  const menu = await openMenu(user, openApp);
  await addDish(page, t, DISH_NAME);
  await openPricedCart(page, t);

  await withChangedDish(api, menu.items[0], { price: 30_000 }, async () => {
    await getOrderButton(page, t).click();
    await pressButton(page, t("common.ok"));

    await expect(page.getByText("Price changed from Rp25.000 to Rp30.000")).toBeVisible();
    await expect(getOrderButton(page, t)).toHaveAccessibleName("Order, Rp38.000");
    expect((await user.api.get("/wallet")).heldAmount).toBe(0);
    expect((await placeOrder(page, t, user)).total).toBe(38_000);
  });
});

test("the cart survives a restart", async ({ page, t, createUser, openApp }) => {
  await openMenu(await createUser(), openApp);
  await addDish(page, t, DISH_NAME);

  await page.reload();
  await navigate(page, "RestaurantList");
  await openCart(page, t);

  await expect(page.getByText(DISH_NAME)).toBeVisible();
});

test("a simulated restaurant confirms an order", async ({ page, t, api, createUser, openApp }) => {
  const user = await createUser({ balance: 100_000 });
  await openMenu(user, openApp);
  await addDish(page, t, DISH_NAME);
  await openPricedCart(page, t);
  await placeOrder(page, t, user);

  await api.put("/dev/simulation", { isEnabled: true });

  await expect.poll(async () => (await getLatestOrder(user)).restaurantStatus).toBe("confirmed");
});
