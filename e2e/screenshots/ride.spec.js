import { dropResponses, expect, holdRequests, rewriteResponses, setOffline, test } from "../support";
import { GAMBIR_STATION, GRAND_INDONESIA, setDeviceLocation } from "../support/location";

const TRIP = { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA };

const getConfirmButton = (page, t) => page.getByRole("button", { name: t("ride.confirm.motorcycle") });

test("estimates", async ({ page, t, createUser, openApp, captureMap, isExtreme }) => {
  await rewriteResponses(page, "/quotes/ride", ({ options }) => ({
    options: options.map((option) => ({
      ...option,
      hasToll: option.vehicle === "car",
      ...(isExtreme && { distanceKm: 99.5, durationSeconds: 13_800, fare: 463_000, total: 448_000 }),
    })),
  }));
  const user = await createUser({ balance: isExtreme ? 20_000_000 : 248_500 });
  await openApp(user, { route: "RideBooking", params: { ...TRIP, promoCode: "HEMAT20" } });
  await expect(getConfirmButton(page, t)).toBeEnabled();
  await captureMap("estimates");

  await page.getByRole("radio", { name: t("ride.vehicles.car") }).click();
  await captureMap("toll");

  await setOffline(page);
  await expect(page.getByText(t("common.offline")).last()).toBeVisible();
  await captureMap("offline");
});

test("without a destination", async ({ page, t, createUser, openApp, captureMap }) => {
  const user = await createUser();
  await user.api.post("/me/addresses", { ...GRAND_INDONESIA, label: "Kantor" });
  await openApp(user, { route: "RideBooking" });
  await expect(page.getByRole("img", { name: t("map.markers.pickup") })).toBeVisible();
  await captureMap("start");
});

test("location denied", async ({ page, t, createUser, openApp, captureMap }) => {
  await setDeviceLocation(page, { permission: "denied" });
  await openApp(await createUser(), { route: "RideBooking", params: { dropoff: GRAND_INDONESIA } });
  await expect(page.getByText(t("places.permission.denied"))).toBeVisible();
  await captureMap("location-denied");
});

test("loading", async ({ page, createUser, openApp, captureMap }) => {
  await holdRequests(page, "/quotes/ride");
  await openApp(await createUser({ balance: 50_000 }), { route: "RideBooking", params: TRIP });
  await captureMap("loading");
});

test("refused route", async ({ page, t, createUser, openApp, captureMap }) => {
  await openApp(await createUser(), { route: "RideBooking", params: { ...TRIP, dropoff: GAMBIR_STATION } });
  await expect(page.getByText(t("checkout.quoteFailed"))).toBeVisible();
  await captureMap("route-refused");
});

test("insufficient balance", async ({ page, t, createUser, openApp, captureMap }) => {
  await openApp(await createUser({ balance: 5_000 }), { route: "RideBooking", params: TRIP });
  await getConfirmButton(page, t).click();
  await expect(page.getByText(t("checkout.insufficientBalance"))).toBeVisible();
  await captureMap("insufficient-balance");

  await page.getByRole("button", { name: t("common.cancel") }).click();
  await page.getByRole("button", { name: t("checkout.paymentMethod") }).click();
  await captureMap("payment");
});

test("note and unknown outcome", async ({ page, t, createUser, openApp, captureMap }) => {
  await openApp(await createUser({ balance: 50_000 }), { route: "RideBooking", params: TRIP });
  await page.getByRole("button", { name: t("ride.addNote") }).dispatchEvent("click");
  await page.getByLabel(t("places.note.label")).fill("Pintu selatan, jaket biru");
  await captureMap("note");

  await page.getByRole("button", { name: t("common.done"), exact: true }).click();
  await dropResponses(page, "/orders");
  await holdRequests(page, /^\/idempotency-keys\//);
  await getConfirmButton(page, t).click();
  await expect(page.getByText(t("checkout.checking"))).toBeVisible();
  await captureMap("checking");
});
