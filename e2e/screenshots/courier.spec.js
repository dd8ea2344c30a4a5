import { expect, test } from "../support";
import { GAMBIR_STATION, GRAND_INDONESIA } from "../support/location";

test("empty form", async ({ page, t, createUser, openApp, captureMap }) => {
  await openApp(await createUser(), { route: "CourierBooking" });
  await expect(page.getByRole("img", { name: t("map.markers.parcel") })).toBeVisible();
  await captureMap("start");
});

test("estimate, errors and total", async ({ page, t, createUser, openApp, capture, captureMap, isExtreme }) => {
  const user = await createUser({ balance: isExtreme ? 20_000_000 : 248_500 });
  await openApp(user, { route: "CourierBooking", params: { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA } });
  const confirmButton = page.getByRole("button", { name: t("courier.confirm") });
  await expect(confirmButton).toBeEnabled();
  await captureMap("estimate");

  await page.getByLabel(t("courier.weight")).scrollIntoViewIfNeeded();
  await capture("parcel");

  await confirmButton.click();
  await expect(page.getByText(t("courier.nameRequired"))).toBeVisible();
  await capture("errors");

  await page.getByLabel(t("courier.recipientName")).fill("Dewi Lestari");
  await page.getByLabel(t("courier.recipientPhone")).fill("0813-1122-3344");
  await page.getByRole("switch", { name: t("safety.code.title_courier") }).click();
  await capture("handover-code");

  await page.getByText(t("checkout.total"), { exact: true }).scrollIntoViewIfNeeded();
  await capture("total");
});
