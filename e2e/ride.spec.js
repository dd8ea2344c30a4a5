import { dropResponses, expect, failRequests, navigate, runBeforePosts, setOffline, test } from "./support";
import { advanceServerClock } from "./support/clock";
import {
  choosePlace,
  dragMap,
  GAMBIR_STATION,
  GRAND_INDONESIA,
  setDeviceLocation,
  waitForMap,
} from "./support/location";
import { advanceOrder, createDriver, placeRide } from "./support/orders";

const TRIP = { route: "RideBooking", params: { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA } };

const getConfirmButton = (page, t) => page.getByRole("button", { name: t("ride.confirm.motorcycle") });

const listOrders = async (user) => (await user.api.get("/orders")).items;

const waitForTrackingRoute = (page) =>
  page.waitForFunction(() => globalThis.serbaTestSettings.navigation.getRouteName() === "Tracking");

test.beforeEach(({ page }) => setDeviceLocation(page, { lat: GAMBIR_STATION.lat, lng: GAMBIR_STATION.lng }));

test("acceptance 2: Ride estimates", async ({ page, t, createUser, openApp }) => {
  await openApp(await createUser());

  await page.getByRole("button", { name: t("ride.whereTo") }).click();
  await choosePlace(page, "Grand Indonesia");

  await expect(page.getByRole("radio", { name: t("ride.vehicles.motorcycle") })).toContainText(/4[.,]0 km.*Rp20\.000/);
  await expect(page.getByRole("radio", { name: t("ride.vehicles.car") })).toContainText(/4[.,]0 km.*Rp33\.000/);
});

test("acceptance 3: Ride without balance", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 5_000 });
  await openApp(user, TRIP);

  await page.getByRole("button", { name: t("checkout.paymentMethod") }).click();
  await page.getByRole("radio", { name: t("checkout.wallet") }).click();
  await page.getByRole("button", { name: `${t("ride.confirm.motorcycle")}, Rp20.000` }).click();

  await expect(page.getByText(t("checkout.insufficientBalance"))).toBeVisible();
  expect(await listOrders(user)).toEqual([]);
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 5_000, heldAmount: 0 });
});

test("acceptance 12: Offline booking", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  await openApp(user);
  await expect(page.getByText("Rp50.000")).toBeVisible();

  await setOffline(page);
  await navigate(page, TRIP.route, TRIP.params);

  await expect(getConfirmButton(page, t)).toBeDisabled();
  await expect(page.getByText(t("common.offline")).filter({ visible: true })).toBeVisible();
});

test("a ride to a saved address takes two taps from Home", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  await user.api.post("/me/addresses", { ...GRAND_INDONESIA, label: "Rumah", note: "Lobi barat" });
  await openApp(user);

  await page.getByRole("button", { name: t("ride.rideTo", { destination: "Rumah" }) }).click();
  await getConfirmButton(page, t).click();

  await waitForTrackingRoute(page);
  expect(await listOrders(user)).toMatchObject([
    { dropoff: GRAND_INDONESIA, dropoffNote: "Lobi barat", total: 20_000 },
  ]);
});

test("a double tap on Confirm creates one order and one hold", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  await openApp(user, TRIP);

  await getConfirmButton(page, t).dblclick();

  await waitForTrackingRoute(page);
  expect(await listOrders(user)).toHaveLength(1);
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 30_000, heldAmount: 20_000 });
});

test("after a lost response and a restart, booking again opens the one order", async ({
  page,
  t,
  createUser,
  openApp,
}) => {
  const user = await createUser({ balance: 50_000 });
  await openApp(user, TRIP);
  const restoreOrders = await dropResponses(page, "/orders");
  const restoreLookups = await failRequests(page, /^\/idempotency-keys\//);
  await getConfirmButton(page, t).click();
  await expect(page.getByText(t("checkout.outcomeUnknown"))).toBeVisible();
  await restoreOrders();
  await restoreLookups();

  await page.reload();
  await navigate(page, TRIP.route, TRIP.params);

  await waitForTrackingRoute(page);
  expect(await listOrders(user)).toHaveLength(1);
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 30_000, heldAmount: 20_000 });
});

test("Back from Tracking shows Home, with the order still active", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  await openApp(user, TRIP);
  await getConfirmButton(page, t).click();
  await waitForTrackingRoute(page);

  await page.getByRole("button", { name: t("common.back") }).click();

  await expect(page.getByText("Rp30.000")).toBeVisible();
  await expect(getConfirmButton(page, t)).toBeHidden();
  expect(await listOrders(user)).toMatchObject([{ status: "searching" }]);
});

test("an expired quote holds nothing until the user confirms again", async ({ page, t, api, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  await openApp(user, TRIP);
  await expect(getConfirmButton(page, t)).toBeEnabled();
  // The app refetches its quote when the socket connects, so the clock moves only once the order is on its way.
  const stopIntercepting = await runBeforePosts(page, "/orders", () => advanceServerClock(api, 301));

  await getConfirmButton(page, t).click();
  await expect(page.getByText(t("checkout.priceUpdated"))).toBeVisible();
  expect(await user.api.get("/wallet")).toMatchObject({ heldAmount: 0 });

  await stopIntercepting();
  await page.getByRole("button", { name: t("common.ok"), exact: true }).click();
  await getConfirmButton(page, t).click();
  await waitForTrackingRoute(page);
});

test("dragging the sheet up reveals the note on a small phone", async ({ page, t, createUser, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(await createUser(), TRIP);
  await expect(getConfirmButton(page, t)).toBeEnabled();
  await waitForMap(page);
  const handle = page.getByLabel(t("map.sheetHandle"));
  const { y: initialY } = await handle.boundingBox();

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(160, initialY - 150, { steps: 10 });
  await page.mouse.up();
  await page.getByRole("button", { name: t("ride.addNote") }).click();

  await expect(page.getByLabel(t("places.note.label"))).toBeVisible();
  expect((await handle.boundingBox()).y).toBeLessThan(initialY - 40);
});

test("dragging the payment sheet down closes it", async ({ page, t, createUser, openApp }) => {
  await openApp(await createUser(), TRIP);
  await page.getByRole("button", { name: t("checkout.paymentMethod") }).click();
  const title = page.getByRole("heading", { name: t("checkout.paymentMethod") });

  await title.hover();
  await page.mouse.down();
  await page.mouse.move(160, page.viewportSize().height - 10, { steps: 10 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test("with location denied, the pickup is chosen with a pin on the map", async ({ page, t, createUser, openApp }) => {
  await setDeviceLocation(page, { permission: "denied" });
  await openApp(await createUser(), { route: "RideBooking", params: { dropoff: GAMBIR_STATION } });
  await expect(getConfirmButton(page, t)).toBeDisabled();

  await page.getByRole("button", { name: t("ride.choosePickup"), exact: true }).click();
  await page.getByRole("button", { name: t("places.chooseOnMap") }).click();
  await waitForMap(page);
  await dragMap(page, 80);
  await page.getByRole("button", { name: t("places.confirmPin") }).click();

  await expect(getConfirmButton(page, t)).toBeEnabled();
});

test("a past destination is priced in one tap from Home", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 100_000 });
  const ride = await placeRide(user);
  await advanceOrder(ride, await createDriver(), "completed");
  await setDeviceLocation(page, { permission: "granted", lat: GAMBIR_STATION.lat, lng: GAMBIR_STATION.lng });
  await openApp(user);

  await page.getByRole("button", { name: t("ride.rideTo", { destination: ride.dropoff.text }) }).click();

  await expect(getConfirmButton(page, t)).toBeEnabled();
});
