import { expect, failRequests, holdRequests, LONG_NAME, navigate, setOffline, test } from "../support";
import { advanceOrder, createDriver, placeFoodOrder, placeParcel, placeRide, sendChatMessage } from "../support/orders";

const expectVisibleText = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test("history and details", async ({ page, t, api, createUser, openApp, capture, captureMap, isExtreme }) => {
  const user = await createUser({ balance: 500_000 });
  const driver = await createDriver(isExtreme ? LONG_NAME : undefined);
  const parcel = await placeParcel(user);
  await user.api.post(`/orders/${parcel.id}/cancel`, { reason: "Salah alamat" });
  const food = await placeFoodOrder(user);
  await api.post(`/dev/orders/${food.id}/restaurant-status`, { status: "confirmed" });
  await advanceOrder(food, driver, "completed");
  const ride = await placeRide(user);
  await advanceOrder(ride, driver, "accepted");
  await openApp(user);
  await expectVisibleText(page, / · B /);
  await capture("home");

  await navigate(page, "Orders");
  await expectVisibleText(page, t("orders.statuses.completed"));
  await capture("list");

  for (const order of [food, parcel]) {
    await navigate(page, "OrderDetail", { orderId: order.id });
    await captureMap(`detail-${order.kind}-1`);
    await page.getByText(t("checkout.paymentMethod")).evaluate((row) => row.scrollIntoView({ block: "center" }));
    await capture(`detail-${order.kind}-2`);
    await page.getByRole("button", { name: t("common.back") }).click();
  }

  await placeParcel(user);
  await advanceOrder(ride, driver, "completed");
  await navigate(page, "Home");
  await expectVisibleText(page, t("orders.rate"));
  await expect(page.getByRole("alert")).toBeHidden();
  await capture("home-several");

  await navigate(page, "Orders");
  await setOffline(page);
  await expectVisibleText(page, t("common.offline"));
  await capture("list-offline");
});

test("empty, loading and failed history", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser(), { route: "Orders" });
  await expectVisibleText(page, t("orders.empty.title"));
  await capture("list-empty");

  await holdRequests(page, "/orders");
  await page.getByRole("button", { name: t("orders.filters.food"), exact: true }).click();
  await capture("list-loading");

  await failRequests(page, "/orders");
  await page.getByRole("button", { name: t("orders.filters.ride"), exact: true }).click();
  await expectVisibleText(page, t("common.loadFailed"));
  await capture("list-failed");

  const orderId = crypto.randomUUID();
  await holdRequests(page, `/orders/${orderId}`);
  for (const route of ["OrderDetail", "Chat"]) {
    await navigate(page, route, { orderId });
    await capture(`loading-${route}`);
  }
});

test("chat", async ({ page, t, createUser, openApp, capture, isExtreme }) => {
  const user = await createUser({ balance: 50_000 });
  const driver = await createDriver(isExtreme ? LONG_NAME : undefined);
  const order = await placeRide(user);
  await advanceOrder(order, driver, "accepted");
  await openApp(user, { route: "Chat", params: { orderId: order.id } });
  await expectVisibleText(page, t("chat.empty"));
  await capture("chat-1-empty");

  await sendChatMessage(user, order, "Saya di pintu selatan, dekat minimarket, pakai jaket biru");
  await driver.api.post(`/orders/${order.id}/messages/read`);
  await sendChatMessage(driver, order, isExtreme ? "Siap".repeat(20) : "Siap, Kak. Tiga menit lagi sampai.");
  await expectVisibleText(page, "Siap");
  await failRequests(page, `/orders/${order.id}/messages`);
  await page.getByRole("button", { name: t("chat.quickReplies.atPickup") }).click();
  await expectVisibleText(page, t("chat.delivery.failed"));
  await holdRequests(page, `/orders/${order.id}/messages`);
  await page.getByRole("button", { name: t("chat.quickReplies.waitPlease") }).click();
  await page.getByLabel(t("chat.placeholder")).fill("Terima kasih");
  await capture("chat-2-messages");

  await advanceOrder(order, driver, "completed");
  await expectVisibleText(page, t("errors.chat_closed"));
  await capture("chat-3-closed");
});
