import { expect, test } from "./support";
import { choosePlace, GAMBIR_STATION, setDeviceLocation } from "./support/location";

test("books a parcel with the weight and phone number as people type them", async ({
  page,
  t,
  createUser,
  openApp,
}) => {
  const user = await createUser({ balance: 50_000 });
  await setDeviceLocation(page, { lat: GAMBIR_STATION.lat, lng: GAMBIR_STATION.lng });
  await openApp(user, { route: "CourierBooking" });

  await page.getByRole("button", { name: t("courier.dropoff") }).click();
  await choosePlace(page, "Grand Indonesia");
  await page.getByRole("radio", { name: t("courier.sizes.M.name") }).click();
  await page.getByLabel(t("courier.weight")).fill("2,5");
  await page.getByLabel(t("courier.recipientName")).fill(" Dewi Lestari ");
  await page.getByLabel(t("courier.recipientPhone")).fill("0813-1122-3344");
  await page.getByRole("button", { name: `${t("courier.confirm")}, Rp25.000` }).click();

  await expect(page.getByLabel(t("courier.recipientName"))).toBeHidden();
  expect((await user.api.get("/orders")).items).toMatchObject([
    {
      total: 25_000,
      courier: {
        size: "M",
        weightKg: 2.5,
        senderName: user.name,
        senderPhone: user.phone,
        recipientName: "Dewi Lestari",
        recipientPhone: "+6281311223344",
      },
    },
  ]);
});
