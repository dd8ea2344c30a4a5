import { dropResponses, expect, getButton, setOffline, test } from "./support";
import { advanceServerClock } from "./support/clock";
import { choosePlace, GAMBIR_STATION, GRAND_INDONESIA } from "./support/location";
import { advanceOrder, createDriver, placeFoodOrder, placeParcel, placeRide, sendChatMessage } from "./support/orders";
import { API_URL } from "./support/servers";

const SIMULATION_WAIT_OPTIONS = { timeout: 90_000 };

const getHeading = (page, name) => page.getByRole("heading", { name });
const getOrderRoute = (route, order) => ({ route, params: { orderId: order.id } });

test("a ride with a simulated driver, from booking to rating", async ({ page, t, api, createUser, openApp }) => {
  test.setTimeout(300_000);
  await api.put("/dev/simulation", { isEnabled: true });
  const user = await createUser({ balance: 50_000 });
  await openApp(user, { route: "RideBooking", params: { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA } });

  await getButton(page, t("ride.confirm.motorcycle")).click();
  await expect(page.getByTestId("driver-marker")).toBeVisible(SIMULATION_WAIT_OPTIONS);

  await getButton(page, /^Send \w+ a message/).click();
  await getButton(page, t("chat.quickReplies.atPickup")).click();
  await expect(page.getByLabel(/^You: .*, Read$/)).toBeVisible();
  await expect(page.getByLabel(/^[\w ]+: .*, Kak\./)).toBeVisible();
  await getButton(page, t("common.back")).click();

  await expect(getHeading(page, t("tracking.titles.picked_up"))).toBeVisible(SIMULATION_WAIT_OPTIONS);
  await expect(page.getByRole("timer", { name: /^Arrives in/ })).toBeVisible();
  await expect(getHeading(page, t("tracking.titles.completed"))).toBeVisible(SIMULATION_WAIT_OPTIONS);

  await page.getByRole("radio", { name: t("tracking.feedback.stars", { count: 5 }) }).click();
  await getButton(page, "Rp5.000").click();
  await getButton(page, t("tracking.feedback.submitWithTip")).click();

  await expect(page.getByText("Rp25.000")).toBeVisible();
  expect((await user.api.get("/orders")).items).toMatchObject([{ status: "completed", rating: 5, tip: 5_000 }]);
});

test("reopening after 4 minutes without a driver offers a retry", async ({ page, t, api, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  const order = await placeRide(user);
  await openApp(user);
  await expect(getButton(page, t("tracking.titles.searching"))).toBeVisible();
  // Any other page closes the app and keeps its storage.
  await page.goto(`${API_URL}/health`);
  await advanceServerClock(api, 240);
  await expect.poll(() => user.api.get(`/orders/${order.id}`)).toMatchObject({ status: "no_driver" });

  await page.goto("/");

  await expect(page.getByText("Rp50.000")).toBeVisible();
  await getButton(page, t("tracking.titles.no_driver")).click();
  await getButton(page, t("common.retry")).click();
  await expect(getButton(page, `${t("ride.confirm.motorcycle")}, Rp20.000`)).toBeEnabled();
});

test("cancelling stores the reason and returns the hold", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  const order = await placeRide(user);
  await openApp(user, getOrderRoute("Tracking", order));

  await getButton(page, t("tracking.cancel.action")).click();
  await page.getByRole("radio", { name: "My plans changed" }).click();
  await getButton(page, t("tracking.cancel.confirm")).click();

  await expect(page.getByText("Rp20.000 is back in your balance.")).toBeVisible();
  expect(await user.api.get(`/orders/${order.id}`)).toMatchObject({ cancelReason: "My plans changed" });
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 50_000, heldAmount: 0 });
});

test("a changed drop-off holds the new total", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  const order = await placeParcel(user);
  await openApp(user, getOrderRoute("Tracking", order));

  await getButton(page, t("tracking.dropoff.action")).click();
  await choosePlace(page, "Sarinah");
  await getButton(page, /^Confirm, Rp/).click();

  await expect(page.getByText(t("tracking.dropoff.changed"))).toBeVisible();
  const { total, dropoff } = await user.api.get(`/orders/${order.id}`);
  expect(dropoff.text).toContain("Sarinah");
  expect(total).toBeLessThan(order.total);
  expect(await user.api.get("/wallet")).toMatchObject({ heldAmount: total });
});

test("a tip whose response was lost is paid once", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  const order = await placeRide(user);
  await advanceOrder(order, await createDriver(), "completed");
  await openApp(user, getOrderRoute("Tracking", order));
  await dropResponses(page, `/orders/${order.id}/tip`);

  await getButton(page, "Rp5.000").click();
  await getButton(page, t("tracking.feedback.submitWithTip")).click();

  await expect(page.getByText(t("tracking.feedback.thanks"))).toBeVisible();
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 25_000 });
});

test("messages written during a disconnection reach both sides", async ({
  page,
  t,
  createUser,
  openApp,
  openSecondApp,
}) => {
  const user = await createUser({ balance: 50_000 });
  const driver = await createDriver();
  const order = await placeRide(user);
  await advanceOrder(order, driver, "accepted");
  await openApp(user, getOrderRoute("Chat", order));
  await expect(page.getByText(t("chat.empty"))).toBeVisible();

  await setOffline(page);
  await getButton(page, t("chat.quickReplies.waitPlease")).click();
  await expect(page.getByText(t("chat.delivery.failed"))).toBeVisible();
  await sendChatMessage(driver, order, "Saya di depan lobi");
  await setOffline(page, false);
  await getButton(page, t("chat.resend")).click();

  await expect(page.getByText("Saya di depan lobi")).toBeVisible();
  const driverPage = await openSecondApp(driver, getOrderRoute("Chat", order));
  await expect(driverPage.getByLabel(`${user.name}: ${t("chat.quickReplies.waitPlease")}`)).toHaveCount(1);
  await expect(page.getByLabel(/^You: .*, Read$/)).toBeVisible();
  await advanceOrder(order, driver, "completed");
});

test("a food order is repeated in four taps from Home", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 500_000 });
  const order = await placeFoodOrder(user);
  await user.api.post(`/orders/${order.id}/cancel`, {});
  await openApp(user);

  await getButton(page, t("common.openMenu")).click();
  await page.getByText(t("common.drawer.Orders"), { exact: true }).click();
  await getButton(page, t("orders.orderAgain")).click();
  await getButton(page, new RegExp(`^${t("food.checkout.order")}, Rp`)).click();

  await expect(getHeading(page, t("tracking.titles.awaiting_restaurant"))).toBeVisible();
  const { items } = await user.api.get("/orders?state=active");
  expect(items).toMatchObject([{ food: order.food, dropoff: order.dropoff }]);
});

test("stopping the simulation returns an accepted ride to the search", async ({ api, createUser }) => {
  await api.put("/dev/simulation", { isEnabled: true });
  const user = await createUser({ balance: 50_000 });
  const { id } = await placeRide(user);
  await expect.poll(async () => (await user.api.get(`/orders/${id}`)).status, SIMULATION_WAIT_OPTIONS).toBe("accepted");

  await api.put("/dev/simulation", { isEnabled: false });

  expect(await user.api.get(`/orders/${id}`)).toMatchObject({ status: "searching", driver: null });
});
