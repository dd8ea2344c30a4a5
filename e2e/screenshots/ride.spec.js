import { dropResponses, expect, holdRequests, rewriteResponses, setOffline, test } from "../support";
import { GAMBIR_STATION, GRAND_INDONESIA, setDeviceLocation, waitForMap } from "../support/location";

const TRIP = { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA };

const getConfirmButton = (page, t) => page.getByRole("button", { name: t("ride.confirm.motorcycle") });

const captureMap = async (page, capture, name) => {
  await waitForMap(page);
  await capture(name);
};

test("estimates", async ({ page, t, createUser, openApp, capture, isExtreme }) => {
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
  await captureMap(page, capture, "estimates");

  await page.getByRole("radio", { name: t("ride.vehicles.car") }).click();
  await captureMap(page, capture, "toll");

  await setOffline(page);
  await expect(page.getByText(t("common.offline")).last()).toBeVisible();
  await captureMap(page, capture, "offline");
});

test("without a destination", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  await user.api.post("/me/addresses", { ...GRAND_INDONESIA, label: "Kantor" });
  await openApp(user, { route: "RideBooking" });
  await expect(page.getByRole("img", { name: t("map.markers.pickup") })).toBeVisible();
  await captureMap(page, capture, "start");
});

test("location denied", async ({ page, t, createUser, openApp, capture }) => {
  await setDeviceLocation(page, { permission: "denied" });
  await openApp(await createUser(), { route: "RideBooking", params: { dropoff: GRAND_INDONESIA } });
  await expect(page.getByText(t("places.permission.denied"))).toBeVisible();
  await captureMap(page, capture, "location-denied");
});

test("loading", async ({ page, createUser, openApp, capture }) => {
  await holdRequests(page, "/quotes/ride");
  await openApp(await createUser({ balance: 50_000 }), { route: "RideBooking", params: TRIP });
  await captureMap(page, capture, "loading");
});

test("refused route", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser(), { route: "RideBooking", params: { ...TRIP, dropoff: GAMBIR_STATION } });
  await expect(page.getByText(t("checkout.quoteFailed"))).toBeVisible();
  await captureMap(page, capture, "route-refused");
});

test("insufficient balance", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: 5_000 }), { route: "RideBooking", params: TRIP });
  await getConfirmButton(page, t).click();
  await expect(page.getByText(t("checkout.insufficientBalance"))).toBeVisible();
  await captureMap(page, capture, "insufficient-balance");

  await page.getByRole("button", { name: t("common.cancel") }).click();
  await page.getByRole("button", { name: t("checkout.paymentMethod") }).click();
  await captureMap(page, capture, "payment");
});

test("note and unknown outcome", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: 50_000 }), { route: "RideBooking", params: TRIP });
  await page.getByRole("button", { name: t("ride.addNote") }).dispatchEvent("click");
  await page.getByLabel(t("places.note.label")).fill("Pintu selatan, jaket biru");
  await captureMap(page, capture, "note");

  await page.getByRole("button", { name: t("common.done"), exact: true }).click();
  await dropResponses(page, "/orders");
  await holdRequests(page, /^\/idempotency-keys\//);
  await getConfirmButton(page, t).click();
  await expect(page.getByText(t("checkout.checking"))).toBeVisible();
  await captureMap(page, capture, "checking");
});
