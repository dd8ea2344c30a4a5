import { expect, failRequests, holdRequests, setOffline, test } from "../support";
import { GRAND_INDONESIA } from "../support/location";
import { advanceOrder, createDriver, placeRide } from "../support/orders";

test("home and drawer", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: isExtreme ? 20_000_000 : 248_500 }));
  await expect(page.getByText(isExtreme ? "Rp20.000.000" : "Rp248.500")).toBeVisible();
  await capture("home");

  await setOffline(page);
  await expect(page.getByText(t("common.offline"))).toBeVisible();
  await capture("home-offline");
  await setOffline(page, false);

  await page.getByRole("button", { name: t("common.openMenu") }).click();
  await expect(page.getByRole("button", { name: t("common.drawer.Home") })).toBeInViewport({ ratio: 1 });
  await capture("drawer");

  await page.getByRole("button", { name: t("common.signOut") }).click();
  await expect(page.getByText(t("common.signOutTitle"))).toBeVisible();
  await capture("sign-out-dialog");
});

test("home with every section", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  const user = await createUser({ balance: isExtreme ? 20_000_000 : 268_500 });
  await user.api.post("/me/addresses", { ...GRAND_INDONESIA, label: "Rumah" });
  const order = await placeRide(user);
  const driver = await createDriver();
  await advanceOrder(order, driver, "accepted");
  await openApp(user);
  await expect(page.getByText(/ · B /)).toBeVisible();
  await expect(page.getByText("HEMAT20")).toBeVisible();
  await capture("home-full");

  await page.getByText(t("wallet.balance"), { exact: true }).click();
  await expect(page.getByText(t("wallet.heldForOrders", { amount: 20_000, count: 1 }))).toBeVisible();
  await capture("wallet-held");
  await advanceOrder(order, driver, "completed");
});

test("home loading", async ({ page, t, createUser, openApp, capture }) => {
  await holdRequests(page, /^\/(wallet|promos)$/);
  await openApp(await createUser());
  await expect(page.getByText(t("home.services.food"))).toBeVisible();
  await capture("home-loading");
});

test("home read failure", async ({ page, t, createUser, openApp, capture }) => {
  await failRequests(page, /^\/(wallet|promos)$/);
  await openApp(await createUser());
  await expect(page.getByText(t("wallet.balanceFailed"))).toBeVisible();
  await capture("home-failed");
});
