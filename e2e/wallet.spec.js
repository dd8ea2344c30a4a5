import { dropResponses, expect, getButton, pressButton, setOffline, test } from "./support";
import { advanceOrder, createDriver, placeRide } from "./support/orders";

const submitTopup = async (page, amountText) => {
  await page.getByLabel("Amount").fill(amountText);
  await pressButton(page, /^Continue/);
  await expect(page.getByText("Waiting for payment")).toBeVisible();
};

const listTopups = async (user) => (await user.api.get("/wallet/transactions?type=topup")).items;

test("acceptance 4: Top up", async ({ page, api, createUser, openApp }) => {
  const user = await createUser({ balance: 0 });
  await openApp(user);
  await expect(page.getByRole("button", { name: "Balance Rp0" })).toBeVisible();

  await pressButton(page, "Top up");
  await submitTopup(page, "100000");
  const [transaction] = await listTopups(user);
  await api.post(`/dev/topups/${transaction.refId}/confirm`);

  await expect(page.getByRole("heading", { name: "Top-up complete" })).toBeVisible();
  await pressButton(page, "Done");
  await pressButton(page, "Balance Rp100.000");
  await pressButton(page, /^Top-up, .* \+Rp100\.000$/);
  await expect(page.getByText("Successful")).toBeVisible();
});

test("a top-up whose response is lost is created once", async ({ page, createUser, openApp }) => {
  const user = await createUser();
  await openApp(user, { route: "TopUp" });
  await dropResponses(page, "/wallet/topups");

  await submitTopup(page, "Rp. 50.000,-");

  expect(await listTopups(user)).toMatchObject([{ amount: 50_000, status: "pending" }]);
});

test("an unpaid top-up reopens from the history", async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const topup = await user.api.post("/wallet/topups", { amount: 75_000, method: "retail_outlet" });
  await openApp(user, { route: "Wallet" });

  await pressButton(page, /Not paid yet/);
  await pressButton(page, "See how to pay");

  await expect(page.getByText(new RegExp([...topup.instructions.paymentCode].join("\\s?")))).toBeVisible();
});

test("an open Wallet shows a confirmed top-up without a refresh", async ({ page, api, createUser, openApp }) => {
  const user = await createUser();
  const topup = await user.api.post("/wallet/topups", { amount: 75_000, method: "virtual_account" });
  await openApp(user, { route: "Wallet" });
  await expect(page.getByText("Not paid yet")).toBeVisible();

  await api.post(`/dev/topups/${topup.id}/confirm`);

  await expect(page.getByText("Rp75.000", { exact: true }).last()).toBeVisible();
  await expect(page.getByText("Not paid yet")).toBeHidden();
});

test("Home keeps the balance and dates it while offline", async ({ page, createUser, openApp }) => {
  await openApp(await createUser({ balance: 248_500 }));
  await expect(page.getByText("Rp248.500")).toBeVisible();

  await setOffline(page);

  await expect(page.getByText(/No internet\. Updated at \d\d:\d\d\./)).toBeVisible();
  await expect(page.getByText("Rp248.500")).toBeVisible();
});

test("the balance is refetched after the network returns", async ({ page, t, api, openApp, createUser }) => {
  const user = await createUser();
  const topup = await user.api.post("/wallet/topups", { amount: 30_000, method: "virtual_account" });
  await openApp(user);
  await expect(page.getByText("Rp0", { exact: true })).toBeVisible();
  await setOffline(page);
  await expect(page.getByText(t("common.offline")).first()).toBeVisible();

  await api.post(`/dev/topups/${topup.id}/confirm`);
  await setOffline(page, false);

  await expect(page.getByText("Rp30.000")).toBeVisible();
});

test("a ride that completes adds to the month's spending and savings", async ({ page, t, createUser, openApp }) => {
  const user = await createUser();
  const driver = await createDriver();
  const order = await placeRide(user, { promoCode: "SERBA10", paymentMethod: "cash" });
  await openApp(user, { route: "Wallet" });
  await expect(getButton(page, `${t("spending.thisMonth")} Rp0`)).toBeVisible();

  await advanceOrder(order, driver, "completed");

  await pressButton(page, t("spending.saved", { amount: 2_000 }));
  await expect(page.getByText(t("spending.paymentCount", { count: 1 }))).toBeVisible();
  await expect(page.getByText("Rp18.000", { exact: true }).last()).toBeVisible();
});
