import { enterPin, expectText, failRequests, holdRequests, navigate, pressButton, setOffline, test } from "../support";
import { buyElectricityToken, createCustomerNumber } from "../support/bills";

test("overview", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  const user = await createUser({ balance: 5_000_000 });
  await openApp(user, { route: "Bills" });
  await expectText(page, t("bills.saved.empty"));
  await capture("overview-empty");

  const nickname = isExtreme ? "Listrik kontrakan Bu Kusumawar" : "Listrik rumah";
  await user.api.put("/bills/saved", { providerCode: "pln_prepaid", customerNumber: "14235567890", nickname });
  await buyElectricityToken(user, { productCode: isExtreme ? "pln_prepaid_1000" : "pln_prepaid_100" });
  await buyElectricityToken(user, { suffix: "8888" });
  await page.reload();
  await navigate(page, "Bills");
  await page.getByText(t("bills.statuses.success")).scrollIntoViewIfNeeded();
  await capture("overview");

  await pressButton(page, t("bills.saved.edit", { nickname }));
  await expectText(page, t("bills.saved.editTitle"));
  await capture("saved-edit");
});

test("prepaid", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: 248_500 }), { route: "BillForm", params: { category: "mobile_credit" } });
  await expectText(page, t("bills.form.useOwnNumber"));
  await capture("credit-empty");
  await pressButton(page, t("bills.form.useOwnNumber"));
  await expectText(page, "Rp100.000");
  await capture("credit");
  await setOffline(page);
  await expectText(page, t("common.offline"));
  await capture("credit-offline");
  await setOffline(page, false);
  await pressButton(page, t("common.back"));

  await navigate(page, "BillForm", { category: "electricity" });
  await page.getByRole("textbox").fill(createCustomerNumber(11, "0000"));
  await pressButton(page, /^Rp20\.000/);
  await expectText(page, t("errors.customer_number_unknown"));
  await capture("token-unknown");
  await page.getByRole("textbox").fill(createCustomerNumber(11));
  await pressButton(page, /^Rp1\.000\.000/);
  await expectText(page, t("bills.review.title"));
  await capture("token-insufficient");
});

test("game voucher", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser(), { route: "BillForm", params: { category: "game_voucher" } });
  await page.getByText("Mobile Legends").click();
  await pressButton(page, /^86 Diamonds/);
  await page.getByText(t("bills.form.secondaryIdRule")).scrollIntoViewIfNeeded();
  await capture("game-invalid");
});

test("postpaid", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: 20_000_000 }), { route: "BillForm", params: { category: "insurance" } });
  for (const [suffix, errorCode] of [
    ["0409", "bill_already_paid"],
    ["0503", "biller_unavailable"],
  ]) {
    await page.getByRole("textbox").fill(createCustomerNumber(13, suffix));
    await pressButton(page, t("bills.form.checkBill"));
    await expectText(page, t(`errors.${errorCode}`));
    await capture(`postpaid-${errorCode}`);
  }

  await page.getByRole("textbox").fill(createCustomerNumber(13));
  await pressButton(page, t("common.increase", { label: t("bills.form.monthCount") }));
  await pressButton(page, t("bills.form.checkBill"));
  await expectText(page, t("bills.review.title"));
  await capture("postpaid-review");
  await pressButton(page, `${t("bills.review.pay")}, `);
  await enterPin(page);
  await expectText(page, t("bills.saved.add"));
  await capture("receipt-postpaid");
});

test("submitting and checking", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: 248_500 }), { route: "BillForm", params: { category: "electricity" } });
  await page.getByRole("textbox").fill(createCustomerNumber(11));
  await pressButton(page, /^Rp100\.000/);
  await expectText(page, t("bills.review.title"));
  await capture("token-review");

  await holdRequests(page, "/bills/payments");
  await holdRequests(page, /^\/idempotency-keys/);
  await pressButton(page, `${t("bills.review.pay")}, `);
  await enterPin(page);
  await capture("payment-submitting");
  await expectText(page, t("payments.checking"), { timeout: 30_000 });
  await capture("payment-checking");
});

for (const [status, suffix] of [
  ["success", "7890"],
  ["pending", "8888"],
  ["refunded", "0000"],
]) {
  test(`receipt ${status}`, async ({ page, t, isExtreme, createUser, openApp, capture }) => {
    const user = await createUser({ balance: 2_000_000 });
    const payment = await buyElectricityToken(user, {
      suffix,
      productCode: isExtreme ? "pln_prepaid_1000" : "pln_prepaid_100",
    });
    await openApp(user, { route: "BillReceipt", params: { paymentId: payment.id } });
    await expectText(page, t(`bills.receipt.titles.${status}`));
    await capture(`receipt-${status}`);
  });
}

test("loading and failed reads", async ({ page, t, createUser, openApp, capture }) => {
  await holdRequests(page, "/bills/products");
  await failRequests(page, "/bills/saved");
  await openApp(await createUser(), { route: "Bills" });
  await page.getByText(t("common.loadFailed")).scrollIntoViewIfNeeded();
  await capture("overview-failed");
  await pressButton(page, t("wallet.variants.emoney"));
  await expectText(page, t("bills.form.chooseProduct"));
  await capture("products-loading");
});
