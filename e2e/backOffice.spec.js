import { randomInt } from "node:crypto";

import { expect, test as base } from "./support";
import {
  fillFields,
  followLink,
  importRestaurants,
  openBackOffice,
  openMenuItem,
  signInAsOperator,
  submitForm,
} from "./support/backOffice";
import { advanceServerClock } from "./support/clock";
import { getOnlineSwitch, goOnline } from "./support/driver";

const test = base.extend({
  operatorPage: async ({ browser, api }, use) => {
    const { operatorPage, close } = await openBackOffice(browser);
    await signInAsOperator(operatorPage, api);
    await use(operatorPage);
    await close();
  },
});

const createSuffix = () => randomInt(100_000, 1_000_000);

test("an operator approves a driver, who can then go online", async ({
  page,
  operatorPage,
  t,
  api,
  createUser,
  openApp,
}) => {
  const name = `Joko ${createSuffix()}`;
  const driver = await createUser({ name });
  const { plate } = await api.post("/dev/drivers", { phone: driver.phone, approval: "pending" });
  await openApp(driver, { route: "DriverMode" });
  await expect(page.getByText(t("driver.standby.pending.title"))).toBeVisible();

  await operatorPage.getByRole("region", { name: "Awaiting review" }).getByText("Driver registrations").click();
  await operatorPage.getByRole("row", { name }).getByRole("link", { name: plate }).click();
  await expect(operatorPage.getByAltText("Driving licence")).not.toHaveJSProperty("naturalWidth", 0);
  await followLink(operatorPage, "Approve");
  await submitForm(operatorPage, "Approve");

  await expect(page.getByText(t("driver.standby.offline.title"))).toBeVisible();
  await goOnline(page, t);
  await expect(getOnlineSwitch(page, t)).toBeChecked();
});

test("an operator imports a menu, and the app shows it", async ({ page, operatorPage, createUser, openApp }) => {
  const code = `E2E-${createSuffix()}`;

  await importRestaurants(operatorPage, [
    "Daftar Menu",
    "Kode Restoran;Nama Restoran;Jenis Masakan;Alamat;Lintang;Bujur;Kode Menu;Kategori;Nama Menu;Harga",
    `${code};Kedai ${code};Indonesia;Jl. Pejambon 1;-6,1768;106,8307;1;Makanan;<b>x</b>;Rp 27.500`,
    `${code};;;;;;2;Minuman;=1+1;6.000`,
  ]);

  await expect(operatorPage.getByRole("status")).toContainText("Dishes: 2 created");
  await operatorPage.goto(`/admin/restaurants/list?search=${code}`);
  await followLink(operatorPage, `Kedai ${code}`);
  await expect(operatorPage.getByRole("link", { name: "<b>x</b>" })).toBeVisible();
  await openApp(await createUser(), { route: "RestaurantList" });
  await page.getByRole("button", { name: new RegExp(`Kedai ${code}`) }).click();
  for (const text of ["<b>x</b>", "Rp27.500", "=1+1"]) await expect(page.getByText(text)).toBeVisible();
  await importRestaurants(operatorPage, ["restaurant_code,listed", `${code},no`]);
  await expect(operatorPage.getByRole("status")).toContainText("Restaurants: 0 created, 1 updated");
});

test("an operator creates a promo, and the app shows it", async ({ page, operatorPage, api, createUser, openApp }) => {
  const code = `BARU${createSuffix()}`;
  const { today } = await advanceServerClock(api, 0);
  await openMenuItem(operatorPage, "Promos");
  await followLink(operatorPage, "Add promo");

  await fillFields(operatorPage, {
    Code: code.toLowerCase(),
    "Valid on": today,
    Title: "Diskon akhir pekan",
    "Discount (%)": "15",
    "Maximum discount": "12.000",
  });
  await operatorPage.getByLabel("Ride").check();
  await submitForm(operatorPage, "Add promo");

  await expect(operatorPage.getByRole("heading", { name: code })).toBeVisible();
  await openApp(await createUser(), { route: "Promos" });
  await expect(page.getByText("Diskon akhir pekan").last()).toBeVisible();
  await expect(page.getByText(code).last()).toBeVisible();
  await followLink(operatorPage, "Delete");
  await submitForm(operatorPage, "Delete");
  await expect(operatorPage.getByRole("status")).toContainText("The promo is deleted.");
});
