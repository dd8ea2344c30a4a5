import { expect, failRequests, holdRequests, LONG_NAME, rewriteResponses, setOffline, test } from "../support";
import { choosePlace, waitForMap } from "../support/location";
import { advanceOrder, createDriver, placeFoodOrder, placeParcel, placeRide, sendChatMessage } from "../support/orders";

const scenario = test.extend({
  user: async ({ createUser }, use) => use(await createUser({ balance: 500_000 })),
  driver: async ({ isExtreme }, use) => use(await createDriver(isExtreme ? LONG_NAME : undefined)),
  openTracking: ({ openApp, user }, use) =>
    use((order) => openApp(user, { route: "Tracking", params: { orderId: order.id } })),
  /** Waits for `text`, and for the map if there is one, then captures the screen. */
  captureText: ({ page, capture }, use) =>
    use(async (name, text) => {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      if (await page.getByTestId("map").isVisible()) await waitForMap(page);
      await capture(name);
    }),
});

const getTitle = (t, stage, order, driver) =>
  t(`tracking.titles.${stage}`, { context: order.kind, driver: driver?.name.split(" ")[0] });

const expandSheet = async (page, t) => {
  const handle = page.getByLabel(t("map.sheetHandle"));
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width / 2, 0, { steps: 10 });
  await page.mouse.up();
};

scenario("ride", async ({ page, t, user, driver, openTracking, captureText }) => {
  const order = await placeRide(user, { promoCode: "HEMAT20", pickupNote: "pintu selatan" });
  await openTracking(order);
  await captureText("ride-1-searching", t("tracking.titles.searching"));

  await advanceOrder(order, driver, "accepted");
  await sendChatMessage(driver, order, "Saya menuju ke sana");
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
  await captureText("ride-2-accepted", getTitle(t, "accepted", order, driver));

  for (const [index, status] of ["arrived_pickup", "picked_up", "completed"].entries()) {
    await advanceOrder(order, driver, status);
    await captureText(`ride-${index + 3}-${status}`, getTitle(t, status, order, driver));
  }

  await page.getByRole("radio", { name: t("tracking.feedback.stars", { count: 5 }) }).click();
  await page.getByRole("button", { name: "Rp5.000" }).click();
  await captureText("ride-6-rating", t("tracking.feedback.scores.5"));

  await page.getByRole("button", { name: t("tracking.feedback.otherAmount") }).click();
  await page.getByLabel(t("tracking.feedback.tipAmount")).fill("500");
  await page.getByRole("button", { name: t("tracking.feedback.submitWithTip") }).click();
  await captureText("ride-7-tip-refused", "Rp100.000");
});

scenario("food", async ({ t, api, user, driver, openTracking, captureText }) => {
  const order = await placeFoodOrder(user);
  await openTracking(order);
  await captureText("food-1-waiting", t("tracking.titles.awaiting_restaurant"));

  await api.post(`/dev/orders/${order.id}/restaurant-status`, { status: "confirmed" });
  await advanceOrder(order, driver, "accepted");
  await captureText("food-2-cooking", getTitle(t, "accepted", order, driver));

  const rejectedOrder = await placeFoodOrder(user);
  await api.post(`/dev/orders/${rejectedOrder.id}/restaurant-status`, { status: "rejected", reason: "Stok habis" });
  await openTracking(rejectedOrder);
  await captureText("food-3-rejected", t("tracking.titles.cancelled"));
});

scenario("parcel", async ({ page, t, user, driver, openTracking, captureText }) => {
  const order = await placeParcel(user, { paymentMethod: "cash" });
  await advanceOrder(order, driver, "picked_up");
  await openTracking(order);
  await page.getByRole("button", { name: t("tracking.dropoff.action") }).click();
  await choosePlace(page, "Sarinah");
  await captureText("parcel-1-dropoff", t("tracking.dropoff.newTotal"));

  await page.getByRole("button", { name: t("common.close") }).click();
  await expandSheet(page, t);
  await captureText("parcel-2-timeline", t("orders.detail.timeline"));

  await advanceOrder(order, driver, "delivered");
  await openTracking(order);
  await captureText("parcel-3-cash", getTitle(t, "delivered", order));

  await driver.api.post(`/driver/orders/${order.id}/problem`, { problem: "customer_did_not_pay" });
  await driver.api.put("/driver/availability", { online: false });
  await captureText("parcel-4-review", t("tracking.titles.under_review"));
});

scenario("reconnecting and cancellation", async ({ page, t, user, driver, openTracking, captureText }) => {
  const order = await placeRide(user);
  await advanceOrder(order, driver, "accepted");
  const backdateLocation = (body) => ({
    ...body,
    driverLocation: body.driverLocation && { ...body.driverLocation, ageSeconds: 40 },
  });
  await rewriteResponses(page, `/orders/${order.id}`, backdateLocation);
  await rewriteResponses(page, "/orders", (body) => ({ ...body, items: body.items.map(backdateLocation) }));
  await openTracking(order);
  await captureText("reconnecting", t("tracking.reconnecting"));

  await setOffline(page);
  await captureText("offline", t("common.offline"));
  await setOffline(page, false);

  await page.getByRole("button", { name: t("tracking.cancel.action") }).click();
  await page.getByRole("radio", { name: t("tracking.cancel.reasons.driverNotMoving") }).click();
  await captureText("cancel-1-reasons", t("tracking.cancel.title"));

  await page.getByRole("button", { name: t("tracking.cancel.confirm") }).click();
  await captureText("cancel-2-cancelled", t("tracking.titles.cancelled"));
  await driver.api.put("/driver/availability", { online: false });
});

scenario("another driver, then none", async ({ t, api, user, driver, openTracking, captureText }) => {
  const order = await placeRide(user);
  await advanceOrder(order, driver, "accepted");
  await driver.api.post(`/driver/orders/${order.id}/cancel`, { reason: "Ban bocor" });
  await driver.api.put("/driver/availability", { online: false });
  await openTracking(order);
  await captureText("reassigning", t("tracking.titles.reassigning"));

  await api.post("/dev/clock", { advanceSeconds: 240 });
  await captureText("no-driver", t("tracking.causes.no_driver"));
});

scenario("loading and failure", async ({ page, t, openTracking, captureMap, captureText }) => {
  const order = { id: crypto.randomUUID() };
  await holdRequests(page, `/orders/${order.id}`);
  await openTracking(order);
  await captureMap("loading");

  await failRequests(page, `/orders/${order.id}`);
  await openTracking(order);
  await captureText("failed", t("common.loadFailed"));
});
