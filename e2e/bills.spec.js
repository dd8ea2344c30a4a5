import { dropResponses, enterPin, expect, getBalance, pressButton, setOffline, test } from "./support";
import { buyElectricityToken, createCustomerNumber } from "./support/bills";

const payReviewedBill = async (page, t) => {
  await pressButton(page, new RegExp(`^${t("bills.review.pay")}, `));
  await enterPin(page);
};

const buyToken = async (page, t, customerNumber) => {
  await page.getByLabel(t("bills.numbers.meter")).fill(customerNumber);
  await pressButton(page, /^Rp100\.000/);
  await payReviewedBill(page, t);
};

const expectReceipt = (page, t, status) =>
  expect(page.getByRole("heading", { name: t(`bills.receipt.titles.${status}`) })).toBeVisible({ timeout: 30_000 });

test("acceptance 10: Failed bill payment", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 200_000 });
  await openApp(user);
  await pressButton(page, t("home.services.bills"));
  await pressButton(page, t("wallet.variants.electricity"));

  await buyToken(page, t, createCustomerNumber(11, "9999"));

  await expectReceipt(page, t, "refunded");
  await pressButton(page, t("common.done"));
  await pressButton(page, t("common.back"));
  await expect(page.getByText("Rp200.000")).toBeVisible();
  const { items } = await user.api.get("/wallet/transactions?type=refund");
  expect(items).toMatchObject([{ amount: 102_500, status: "success" }]);
});

const CATEGORY_CASES = [
  { category: "mobile_credit", number: `0817${createCustomerNumber(8)}`, product: /^Rp25\.000/ },
  { category: "electricity", number: createCustomerNumber(11), product: /^Rp50\.000/ },
  { category: "insurance", number: createCustomerNumber(13) },
  { category: "water", number: createCustomerNumber(8) },
  { category: "internet", number: createCustomerNumber(12) },
  { category: "gas", number: createCustomerNumber(10) },
  { category: "tv", number: createCustomerNumber(12) },
  { category: "emoney", number: `0812${createCustomerNumber(8)}`, product: /^Rp20\.000/ },
  { category: "game_voucher", number: createCustomerNumber(9), product: /^70 Diamonds/ },
];

for (const { category, number, product } of CATEGORY_CASES) {
  test(`pays the category ${category}`, async ({ page, t, createUser, openApp }) => {
    const user = await createUser({ balance: 500_000 });
    await openApp(user, { route: "BillForm", params: { category } });

    await page.getByRole("textbox").fill(number);
    await pressButton(page, product ?? t("bills.form.checkBill"));
    await payReviewedBill(page, t);

    await expectReceipt(page, t, "success");
    const [payment] = (await user.api.get("/bills/payments")).items;
    expect(payment).toMatchObject({ category, customerNumber: number, total: 500_000 - (await getBalance(user)) });
  });
}

test("a lost response leads to the one payment's receipt", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 500_000 });
  await openApp(user, { route: "BillForm", params: { category: "electricity" } });
  await dropResponses(page, "/bills/payments");

  await buyToken(page, t, createCustomerNumber(11));

  await expectReceipt(page, t, "success");
  expect(await getBalance(user)).toBe(397_500);
});

test("a saved number reaches the PIN in four taps from Home", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 500_000 });
  const payment = await buyElectricityToken(user);
  await openApp(user, { route: "BillReceipt", params: { paymentId: payment.id } });
  await pressButton(page, t("bills.saved.add"));
  await page.getByLabel(t("bills.saved.nickname")).fill("Listrik rumah");
  await page.getByRole("button", { name: t("common.save"), exact: true }).click();
  await pressButton(page, t("common.done"));

  await pressButton(page, t("home.services.bills"));
  await pressButton(page, /^Listrik rumah/);
  await pressButton(page, /^Rp50\.000/);
  await pressButton(page, `${t("bills.review.pay")}, Rp52.500`);

  await expect(page.getByRole("button", { name: "7", exact: true })).toBeVisible();
});

test("a receipt that the phone never opened opens from the history offline", async ({
  page,
  t,
  createUser,
  openApp,
}) => {
  const user = await createUser({ balance: 500_000 });
  const { id } = await buyElectricityToken(user);
  await expect.poll(async () => (await user.api.get(`/bills/payments/${id}`)).status).toBe("success");
  const receiptResponse = page.waitForResponse(
    (response) => response.url().endsWith(`/bills/payments/${id}`) && response.request().method() === "GET",
  );
  await openApp(user, { route: "Wallet" });
  await (await receiptResponse).finished();
  await pressButton(page, /−Rp102\.500/);

  await setOffline(page);
  await pressButton(page, t("wallet.detail.openReceipt"));

  await expect(page.getByText(/^(\d{4}\s){4}\d{4}$/)).toBeVisible();
});

test("a receipt is shared as an image", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 500_000 });
  await openApp(user, { route: "BillReceipt", params: { paymentId: (await buyElectricityToken(user)).id } });
  await expectReceipt(page, t, "success");
  const download = page.waitForEvent("download");

  await pressButton(page, t("common.share"));

  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});
