import { expect, failRequests, getButton, LONG_NAME, setOffline, test } from "../support";
import { runAsOperator, runRecordAction } from "../support/operator";
import { advanceOrder, createDriver, placeParcel, placeRide, sendDriverLocation } from "../support/orders";
import { enterHandoverCode, getWrongCode } from "../support/safety";

const MIDWAY_POSITION = { lat: -6.1838, lng: 106.823 };

const scenario = test.extend({
  user: async ({ createUser }, use) => use(await createUser({ balance: 100_000 })),
  driver: async ({ isExtreme }, use) => use(await createDriver(isExtreme ? LONG_NAME : undefined)),
});

scenario("safety sheet", async ({ page, browser, t, user, driver, openApp, capture, captureMap, isExtreme }) => {
  await user.api.patch("/me", { isRideCodeEnabled: true });
  const order = await placeRide(user);
  await advanceOrder(order, driver, "accepted");
  await openApp(user, { route: "Tracking", params: { orderId: order.id } });
  await expect(page.getByText(order.handover.code, { exact: true })).toBeInViewport({ ratio: 1 });
  await captureMap("01-ride-code");

  await getButton(page, t("safety.title")).click();
  await expect(page.getByText(t("safety.contact.none"))).toBeVisible();
  await capture("02-sheet");
  await getButton(page, t("safety.contact.none")).click();
  await page.getByLabel(t("safety.contact.name")).fill(isExtreme ? LONG_NAME : "Ratna");
  await getButton(page, t("common.save")).click();
  await capture("03-contact-invalid");
  await page.getByLabel(t("safety.contact.phone")).fill("0811 2222 3333");
  await getButton(page, t("common.save")).click();
  await expect(page.getByText(t("safety.contact.saved"))).toBeVisible();
  await expect(page.getByText(t("safety.contact.saved"))).toBeHidden();

  const confirmButton = page.getByRole("button", { name: t("safety.alert.confirm"), exact: true });
  await getButton(page, t("safety.alert.send")).click();
  await capture("04-alert-confirmation");
  await confirmButton.click();
  await expect(page.getByText(t("safety.share.stop"))).toBeVisible();
  await capture("05-alert-sent");
  await failRequests(page, /safety-alerts$/);
  await getButton(page, t("safety.alert.send")).click();
  await confirmButton.click();
  await expect(page.getByText(t("safety.alert.failed"))).toBeVisible();
  await capture("06-alert-failed");

  await runAsOperator(browser, async (operatorPage) => {
    await capture("07-operator-alert", operatorPage);
  });
  await user.api.post(`/orders/${order.id}/cancel`, {});
  await driver.api.put("/driver/availability", { online: false });
});

scenario("code entry", async ({ page, browser, t, user, driver, openApp, capture }) => {
  await user.api.patch("/me", { isRideCodeEnabled: true });
  const order = await placeRide(user);
  const wrongCode = getWrongCode(order.handover.code);
  await advanceOrder(order, driver, "arrived_pickup");
  await openApp(driver, { route: "DriverMode" });

  await getButton(page, t("driver.job.actions.picked_up")).click();
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await enterHandoverCode(page, t, wrongCode);
    await expect(page.getByText(t("errors.wrong_handover_code", { attemptsLeft }))).toBeVisible();
  }
  await capture("08-code-wrong");
  await enterHandoverCode(page, t, wrongCode);
  await expect(page.getByRole("textbox")).toBeHidden();
  await expect(getButton(page, t("driver.job.actions.picked_up"))).toHaveAttribute("aria-busy", "false");
  await capture("09-code-locked");

  await runAsOperator(browser, async (operatorPage) => {
    await runRecordAction(operatorPage, `handover-codes/details/${order.id}`, "Waive the code", { Reason: "Called" });
  });
  await expect(getButton(page, t("driver.job.actions.picked_up"))).toBeEnabled();
  await advanceOrder(order, driver, "completed");
});

scenario("public page", async ({ page, user, driver, capture, isExtreme }) => {
  const order = await (isExtreme ? placeParcel : placeRide)(user);
  const { url } = await user.api.put(`/orders/${order.id}/share-link`);
  const capturePage = async (name) => {
    await page.goto(url);
    await capture(name);
  };

  await capturePage("10-page-searching");
  await advanceOrder(order, driver, "picked_up");
  await sendDriverLocation(driver, MIDWAY_POSITION);
  await capturePage("11-page-live");
  await page.getByRole("link").scrollIntoViewIfNeeded();
  await capture("12-page-details");
  await setOffline(page);
  await expect(page.getByRole("alert")).toBeVisible();
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await capture("13-page-offline");
  await setOffline(page, false);
  await advanceOrder(order, driver, "completed");
  await capturePage("14-page-ended");
  await page.goto(`${url}x`);
  await capture("15-page-unknown");
});

scenario("public page of an interrupted trip", async ({ page, api, user, driver, capture, isExtreme }) => {
  const order = await (isExtreme ? placeParcel : placeRide)(user);
  const { url } = await user.api.put(`/orders/${order.id}/share-link`);
  await advanceOrder(order, driver, "picked_up");
  await sendDriverLocation(driver, MIDWAY_POSITION);

  await api.post("/dev/clock", { advanceSeconds: 31 });
  await page.goto(url);
  await capture("16-page-stale");
  await driver.api.post(`/driver/orders/${order.id}/problem`, { problem: "breakdown" });
  await page.goto(url);
  await capture("17-page-under-review");
  await driver.api.put("/driver/availability", { online: false });
});
