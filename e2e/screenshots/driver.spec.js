import {
  expect,
  failRequests,
  getButton,
  holdRequests,
  navigate,
  rewriteResponses,
  setOffline,
  test,
} from "../support";
import { chooseLicencePhoto, getOnlineSwitch, goOffline, goOnline, waitForOffer } from "../support/driver";
import { setDeviceLocation } from "../support/location";
import { advanceOrder, createDriver, placeFoodOrder, placeParcel, placeRide } from "../support/orders";

const APPROACH_POSITION = { lat: -6.1815, lng: 106.824, heading: 60 };
const REJECTION_REASON = "Foto SIM buram, nomornya tidak terbaca.";

const closeSheet = (page, t) => getButton(page, t("common.close")).last().click();

const placeConfirmedFoodOrder = async (api, customer) => {
  const order = await placeFoodOrder(customer, { paymentMethod: "cash" });
  await api.post(`/dev/orders/${order.id}/restaurant-status`, { status: "confirmed" });
  return order;
};

test.beforeEach(({ page }) => setDeviceLocation(page, APPROACH_POSITION));

test("registration", async ({ page, t, api, createUser, openApp, capture, captureMap }) => {
  const user = await createUser();
  await openApp(user, { route: "DriverMode" });
  await expect(page.getByText(t("driver.intro.title"))).toBeVisible();
  await capture("01-intro");

  await getButton(page, t("driver.intro.action")).click();
  await page.evaluate(() => Object.assign(globalThis, { isImagePickerDenied: true }));
  await getButton(page, t("driver.registration.sources.camera")).click();
  await getButton(page, t("driver.registration.submit")).click();
  await capture("02-registration-errors");

  await page.evaluate(() => Object.assign(globalThis, { isImagePickerDenied: false }));
  await page.getByLabel(t("driver.registration.model")).fill("Honda Vario 125");
  await page.getByLabel(t("driver.registration.plate")).fill("b3821kqz");
  await chooseLicencePhoto(page, t);
  await capture("03-registration-filled");

  await getButton(page, t("driver.registration.submit")).click();
  await expect(page.getByText(t("driver.registration.submitted.title"))).toBeVisible();
  await capture("04-registration-sent");
  await getButton(page, t("common.done")).click();
  await captureMap("05-pending");

  const rejection = {
    phone: user.phone,
    vehicle: "motorcycle",
    approval: "rejected",
    rejectionReason: REJECTION_REASON,
  };
  await api.post("/dev/drivers", rejection);
  await page.reload();
  await navigate(page, "DriverMode");
  await expect(page.getByText(REJECTION_REASON)).toBeVisible();
  await captureMap("06-rejected");
});

test("standby and offers", async ({ page, t, api, createUser, openApp, capture, captureMap }) => {
  const [customer, driver] = [await createUser({ balance: 100_000 }), await createDriver()];
  await openApp(driver, { route: "DriverMode" });
  await captureMap("07-offline");

  await setDeviceLocation(page, { permission: "denied" });
  await getOnlineSwitch(page, t).click();
  await getButton(page, t("places.permission.notNow")).click();
  await expect(page.getByText(t("errors.location_required"))).toBeVisible();
  await capture("08-location-denied");

  await setDeviceLocation(page, { permission: "granted" });
  await goOnline(page, t);
  await captureMap("09-online");

  await navigate(page, "Home");
  await expect(page.getByText(t("home.driverOnline"))).toBeVisible();
  await capture("09-online-home");
  await page.getByText(t("home.driverOnline")).click();

  const ride = await placeRide(customer);
  await waitForOffer(driver, customer);
  await expect(page.getByTestId("offer-card")).toBeVisible();
  await captureMap("10-offer");
  await customer.api.post(`/orders/${ride.id}/cancel`, {});
  await expect(page.getByTestId("offer-card")).toBeHidden();
  await expect(page.getByText(t("driver.acceptedServices"))).toBeInViewport();

  await navigate(page, "Wallet");
  const foodOrder = await placeConfirmedFoodOrder(api, customer);
  await waitForOffer(driver, customer);
  await expect(page.getByTestId("offer-card")).toBeVisible();
  await capture("11-offer-over-wallet");
  await getButton(page, t("driver.offer.accept")).click();
  await expect(getButton(page, t("driver.route.title"))).toBeVisible();
  await captureMap("11-offer-then-accepted");
  await customer.api.post(`/orders/${foodOrder.id}/cancel`, {});
  await expect(page.getByText(t("driver.outcomes.cancelled.message"))).toBeVisible();
  await captureMap("11-offer-then-cancelled");
  await goOffline(driver);
});

test("ride", async ({ page, t, createUser, openApp, capture, captureMap }) => {
  const [customer, driver] = [await createUser(), await createDriver()];
  const order = await placeRide(customer, { paymentMethod: "cash", pickupNote: "pintu selatan" });
  await advanceOrder(order, driver, "accepted");
  await openApp(driver);
  await expect(getButton(page, t("driver.route.title"))).toBeVisible();
  await captureMap("12-ride-accepted");

  await getButton(page, t("driver.route.title")).click();
  await capture("13-directions");
  await closeSheet(page, t);

  await getButton(page, t("driver.job.actions.arrived_pickup")).click();
  await page.getByRole("radio", { name: t("driver.override.reasons.wrongPin") }).click();
  await capture("14-too-far");
  await getButton(page, t("driver.override.confirm")).click();

  await getButton(page, t("driver.cancel.action")).dispatchEvent("click");
  await expect(page.getByText(t("driver.cancel.title"))).toBeVisible();
  await capture("15-cancel");
  await closeSheet(page, t);

  await advanceOrder(order, driver, "delivered");
  await setDeviceLocation(page, order.dropoff);
  await openApp(driver);
  await expect(getButton(page, t("driver.job.actions.completed"))).toBeEnabled();
  await captureMap("16-collect-cash");
  await getButton(page, t("driver.job.actions.completed")).click();
  await expect(page.getByText(t("driver.debt.owing"))).toBeVisible();
  await captureMap("17-completed");
  await goOffline(driver);
});

test("food order and parcel", async ({ page, t, api, createUser, openApp, capture, captureMap }) => {
  const [customer, driver] = [await createUser({ balance: 100_000 }), await createDriver()];
  const foodOrder = await placeConfirmedFoodOrder(api, customer);
  await advanceOrder(foodOrder, driver, "arrived_pickup");
  await setDeviceLocation(page, foodOrder.pickup);
  await openApp(driver);
  await expect(page.getByText(t("driver.job.foodPreparing"))).toBeVisible();
  await captureMap("18-food-preparing");
  await advanceOrder(foodOrder, driver, "completed");

  const parcel = await placeParcel(customer);
  await advanceOrder(parcel, driver, "picked_up");
  await setDeviceLocation(page, parcel.pickup);
  await openApp(driver);
  await expect(getButton(page, t("driver.route.title"))).toBeVisible();
  await captureMap("19-parcel");
  await getButton(page, t("driver.problem.action")).dispatchEvent("click");
  await expect(page.getByText(t("driver.problem.title"))).toBeVisible();
  await capture("20-problem");
  await closeSheet(page, t);

  await setOffline(page);
  await expect(page.getByText(t("common.offline")).last()).toBeVisible();
  await captureMap("21-job-no-network");
});

test("no earnings", async ({ page, t, openApp, capture }) => {
  await openApp(await createDriver(), { route: "Earnings" });
  await expect(page.getByText(t("driver.earnings.emptyTitle"))).toBeVisible();
  await capture("22-earnings-empty");
});

test("earnings", async ({ page, t, createUser, openApp, capture, isExtreme }) => {
  const [customer, driver] = [await createUser({ balance: 100_000 }), await createDriver()];
  const walletRide = await placeRide(customer);
  await advanceOrder(walletRide, driver, "completed");
  await customer.api.post(`/orders/${walletRide.id}/tip`, { amount: 5_000 });
  await advanceOrder(await placeRide(customer, { paymentMethod: "cash" }), driver, "completed");
  if (isExtreme) {
    await rewriteResponses(page, "/driver/earnings", (earnings) => ({
      ...earnings,
      today: { ...earnings.today, total: 20_000_000 },
      commissionDebt: 50_000,
      debtLevel: "restricted",
    }));
  }
  await openApp(driver, { route: "Earnings" });
  await expect(page.getByText(t("driver.earnings.breakdown"))).toBeVisible();
  await capture("23-earnings");

  await getButton(page, t("driver.paymentMethods.cash")).first().click();
  await capture("24-job-breakdown");
  await closeSheet(page, t);
  await capture("25-earnings-jobs");
});

test("loading and failure", async ({ page, t, openApp, capture, captureMap }) => {
  const releaseRequests = await holdRequests(page, /^\/driver/);
  await openApp(await createDriver(), { route: "DriverMode" });
  await captureMap("26-loading");
  await navigate(page, "Earnings");
  await capture("27-earnings-loading");

  await releaseRequests();
  await failRequests(page, /^\/driver/);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await navigate(page, "Earnings");
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await capture("28-earnings-failed");
});
