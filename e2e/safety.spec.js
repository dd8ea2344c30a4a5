import { createPhoneNumber, expect, getButton, navigate, test } from "./support";
import { GAMBIR_STATION, GRAND_INDONESIA } from "./support/location";
import { runAsOperator } from "./support/operator";
import { advanceOrder, createDriver, placeRide, sendDriverLocation } from "./support/orders";
import { enterHandoverCode, findUrl, getWrongCode, waitForSms } from "./support/safety";

const openTracking = (openApp, user, order) => openApp(user, { route: "Tracking", params: { orderId: order.id } });

test("a shared trip can be followed until the customer stops sharing", async ({
  page,
  context,
  t,
  createUser,
  openApp,
}) => {
  const [user, driver] = [await createUser({ balance: 50_000 }), await createDriver()];
  const order = await placeRide(user);
  await advanceOrder(order, driver, "picked_up");
  await openTracking(openApp, user, order);

  await getButton(page, t("safety.title")).click();
  await getButton(page, t("safety.share.title")).click();
  const sharedText = await page.waitForFunction(() => globalThis.sharedItems?.at(-1).text);
  const url = findUrl(await sharedText.jsonValue());
  const viewerPage = await context.newPage();
  const origins = new Set();
  viewerPage.on("request", (request) => origins.add(new URL(request.url()).origin));
  await viewerPage.goto(url);
  await expect(viewerPage.getByRole("heading", { name: "On the way" })).toBeVisible();
  await expect(viewerPage.getByText("Budi Santoso")).toBeVisible();

  const marker = viewerPage.locator("#driver");
  const firstTransform = await marker.getAttribute("transform");
  await sendDriverLocation(driver, GRAND_INDONESIA);
  await expect(marker).not.toHaveAttribute("transform", firstTransform);

  await getButton(page, t("safety.share.stop")).click();
  await page.getByRole("button", { name: t("safety.share.stopConfirm"), exact: true }).click();
  await expect(viewerPage.getByRole("heading", { name: "This link isn't active" })).toBeVisible();
  expect([...origins]).toEqual([new URL(url).origin]);
  await advanceOrder(order, driver, "completed");
});

test("an alert reaches the emergency contact and the back office", async ({
  page,
  browser,
  api,
  t,
  createUser,
  openApp,
}) => {
  const [user, driver] = [await createUser({ balance: 50_000 }), await createDriver()];
  const contactPhone = createPhoneNumber();
  const order = await placeRide(user);
  await advanceOrder(order, driver, "picked_up");
  await openTracking(openApp, user, order);

  await getButton(page, t("safety.title")).click();
  await getButton(page, t("safety.contact.none")).click();
  await page.getByLabel(t("safety.contact.name")).fill("Ratna");
  await page.getByLabel(t("safety.contact.phone")).fill(contactPhone);
  await getButton(page, t("common.save")).click();
  await getButton(page, t("safety.alert.send")).click();
  await page.getByRole("button", { name: t("safety.alert.confirm"), exact: true }).click();

  await expect(page.getByText(t("safety.alert.sent_contact", { name: "Ratna" }))).toBeVisible();
  expect(await waitForSms(api, contactPhone)).toMatch(/Sari Wulandari .* http\S+\/share\//);
  await runAsOperator(browser, async (operatorPage) => {
    await expect(operatorPage.getByRole("region", { name: "Safety alerts" })).toContainText(user.phone);
  });
  await advanceOrder(order, driver, "completed");
});

test("a ride starts only with the passenger's code", async ({ page, t, createUser, openApp, openSecondApp }) => {
  const [user, driver] = [await createUser({ balance: 50_000 }), await createDriver()];
  await openApp(user, { route: "Account" });
  await page.getByRole("switch", { name: t("safety.code.title") }).click();
  await expect.poll(async () => (await user.api.get("/me")).isRideCodeEnabled).toBe(true);
  const order = await placeRide(user);
  await advanceOrder(order, driver, "arrived_pickup");
  await navigate(page, "Tracking", { orderId: order.id });
  const code = await page.getByText(/^\d{4}$/).textContent();
  const driverPage = await openSecondApp(driver, { route: "DriverMode" });

  await getButton(driverPage, t("driver.job.actions.picked_up")).click();
  await enterHandoverCode(driverPage, t, getWrongCode(code));
  await expect(driverPage.getByText("Wrong code. Attempts left: 4.")).toBeVisible();
  await enterHandoverCode(driverPage, t, code);

  await expect(page.getByRole("heading", { name: t("tracking.titles.picked_up") })).toBeVisible();
  await driverPage.close();
  await advanceOrder(order, driver, "completed");
});

test("a parcel is delivered with the code from the recipient's SMS", async ({ page, api, t, createUser, openApp }) => {
  const [user, driver] = [await createUser({ balance: 50_000 }), await createDriver()];
  const recipientPhone = createPhoneNumber();
  const courier = { recipientName: "Dewi Lestari", recipientPhone };
  await openApp(user, {
    route: "CourierBooking",
    params: { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA, courier },
  });

  await page.getByRole("switch", { name: t("safety.code.title_courier") }).click();
  await getButton(page, `${t("courier.confirm")}, Rp20.000`).click();
  await expect(getButton(page, t("safety.title"))).toBeVisible();
  const [order] = (await user.api.get("/orders")).items;
  await advanceOrder(order, driver, "picked_up");
  const [handoverCode] = (await waitForSms(api, recipientPhone)).match(/(?<=(code|kode) )\d{4}/);
  await sendDriverLocation(driver, GRAND_INDONESIA);
  await driver.api.post(`/driver/orders/${order.id}/status`, { status: "delivered", handoverCode });

  await expect(page.getByRole("heading", { name: t("tracking.titles.completed_courier") })).toBeVisible();
});
