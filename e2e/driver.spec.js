import { expect, getButton, navigate, test } from "./support";
import { chooseLicencePhoto, getOnlineSwitch, goOnline, waitForDriverLocation, waitForOffer } from "./support/driver";
import { choosePlace, GAMBIR_STATION, GRAND_INDONESIA, setDeviceLocation } from "./support/location";
import { advanceOrder, createDriver, placeRide } from "./support/orders";

const START_POSITION = { lat: -6.1815, lng: 106.824, heading: 0 };
const MAX_MARKER_DELAY_MS = 10_000;

const toCoordinates = ({ lat, lng }) => ({ lat, lng });

const bookParcel = async (page, t) => {
  await getButton(page, t("courier.dropoff")).click();
  await choosePlace(page, "Grand Indonesia");
  await page.getByLabel(t("courier.weight")).fill("2");
  await page.getByLabel(t("courier.recipientName")).fill("Dewi Lestari");
  await page.getByLabel(t("courier.recipientPhone")).fill("0813-1122-3344");
  await getButton(page, `${t("courier.confirm")}, Rp20.000`).click();
};

const getDistanceToPickupPin = (page, t) =>
  page.getByTestId("driver-marker").evaluate((marker, pinLabel) => {
    const markerBox = marker.getBoundingClientRect();
    const pinBox = [...document.querySelectorAll(`[aria-label="${pinLabel}"]`)].at(-1).getBoundingClientRect();
    return Math.hypot(
      markerBox.x + markerBox.width / 2 - (pinBox.x + pinBox.width / 2),
      markerBox.y + markerBox.height / 2 - pinBox.bottom,
    );
  }, t("map.markers.parcel"));

test("acceptance 8: Courier tracking", async ({ page, t, createUser, openApp, openSecondApp }) => {
  test.slow();
  const [customer, driver] = [await createUser({ balance: 50_000 }), await createDriver()];
  const driverPage = await openSecondApp(driver, { route: "DriverMode" });
  await setDeviceLocation(driverPage, START_POSITION);
  await setDeviceLocation(page, toCoordinates(GAMBIR_STATION));
  await openApp(customer, { route: "CourierBooking" });
  await goOnline(driverPage, t);

  await test.step("the driver accepts the customer's parcel", async () => {
    await bookParcel(page, t);
    await waitForOffer(driver, customer);
    await getButton(driverPage, t("driver.offer.accept")).click();
    await expect(page.getByRole("heading", { name: "Budi is coming for your parcel" })).toBeVisible();
    await expect(driverPage.getByText("Dewi Lestari")).toContainText("813-1122-3344");
  });

  await test.step("the marker follows the driver to the pickup", async () => {
    await expect.poll(() => getDistanceToPickupPin(page, t)).toBeGreaterThan(100);
    await setDeviceLocation(driverPage, toCoordinates(GAMBIR_STATION));
    await expect.poll(() => getDistanceToPickupPin(page, t), { timeout: MAX_MARKER_DELAY_MS }).toBeLessThan(20);
  });

  await test.step("the two parties chat", async () => {
    await getButton(driverPage, t("chat.open", { name: "Sari" })).click();
    await driverPage.getByLabel(t("chat.placeholder")).fill("Saya di pintu selatan");
    await getButton(driverPage, new RegExp(`^${t("chat.send")}$`)).click();
    await getButton(page, /Send Budi a message, 1 unread/).click();
    await expect(page.getByText("Saya di pintu selatan").last()).toBeVisible();
    await getButton(page, t("common.back")).click();
    await getButton(driverPage, t("common.back")).click();
  });

  await test.step("the timeline reaches delivered after the drop-off tap", async () => {
    const [order] = (await customer.api.get("/orders")).items;
    await getButton(driverPage, t("driver.job.actions.arrived_pickup")).click();
    await getButton(driverPage, t("driver.job.actions.picked_up_courier")).click();
    await setDeviceLocation(driverPage, toCoordinates(GRAND_INDONESIA));
    await waitForDriverLocation(customer, order.id, GRAND_INDONESIA);
    await getButton(driverPage, t("driver.job.actions.delivered_courier")).click();

    await expect(driverPage.getByText("You earned Rp16.000")).toBeVisible();
    await expect(page.getByRole("heading", { name: t("tracking.titles.completed_courier") })).toBeVisible();
    await getButton(page, t("tracking.viewDetails")).click();
    await expect(page.getByText(t("orders.timeline.delivered_courier")).last()).toBeVisible();
  });
});

test("acceptance 9: Driver approval gate", async ({ page, t, api, createUser, openApp }) => {
  const user = await createUser();
  await openApp(user, { route: "DriverMode" });

  await getButton(page, t("driver.intro.action")).click();
  await page.getByLabel(t("driver.registration.model")).fill("Honda Beat");
  await page.getByLabel(t("driver.registration.plate")).fill("b1234xyz");
  await chooseLicencePhoto(page, t);
  await getButton(page, t("driver.registration.submit")).click();
  await getButton(page, t("common.done")).click();

  await expect(page.getByText(t("driver.standby.pending.title"))).toBeVisible();
  await expect(page.getByText("B 1234 XYZ")).toBeVisible();
  await expect(getOnlineSwitch(page, t)).toBeDisabled();
  const request = { online: true, vehicle: "motorcycle", services: ["ride"], ...toCoordinates(GAMBIR_STATION) };
  expect(await user.api.send("PUT", "/driver/availability", request)).toMatchObject({
    status: 403,
    body: { code: "driver_not_approved" },
  });

  await api.post("/dev/drivers", { phone: user.phone, vehicle: "motorcycle", approval: "approved" });
  await page.reload();
  await navigate(page, "DriverMode");
  await expect(getOnlineSwitch(page, t)).toBeEnabled();
});

test("a reload during a cash ride resumes the job, which the driver then finishes", async ({
  page,
  t,
  createUser,
  openApp,
}) => {
  const [customer, driver] = [await createUser(), await createDriver()];
  const order = await placeRide(customer, { paymentMethod: "cash" });
  await advanceOrder(order, driver, "arrived_pickup");
  await openApp(driver);
  await getButton(page, t("driver.job.actions.picked_up")).click();
  await expect(getButton(page, t("driver.job.actions.delivered"))).toBeVisible();

  await setDeviceLocation(page, toCoordinates(GRAND_INDONESIA));
  await page.reload();
  await waitForDriverLocation(customer, order.id, GRAND_INDONESIA);
  await getButton(page, t("driver.job.actions.delivered")).click();
  await getButton(page, `${t("driver.job.actions.completed")}, Rp20.000`).click();

  await expect(page.getByText("You earned Rp16.000")).toBeVisible();
  await expect(page.getByText("Commission owed: Rp4.000")).toBeVisible();
});
