import { expect, failRequests, holdRequests, test } from "../support";
import { choosePlace, dragMap, GAMBIR_STATION, GRAND_INDONESIA, setDeviceLocation } from "../support/location";

const LONG_ADDRESS =
  "Apartemen Thamrin Residences Tower Daisy Lantai 38, Jalan Kebon Kacang Raya, Tanah Abang, Jakarta";

const saveAddresses = async (user, isExtreme) => {
  await user.api.post("/me/addresses", { ...GAMBIR_STATION, label: "Kantor" });
  await user.api.post("/me/addresses", {
    ...GRAND_INDONESIA,
    label: isExtreme ? "Rumah orang tua di Tanah Abang" : "Rumah",
    text: isExtreme ? LONG_ADDRESS : "Jalan Kebon Kacang 12",
  });
};

test("address search", async ({ page, t, createUser, openApp, capture, isExtreme }) => {
  const user = await createUser();
  await saveAddresses(user, isExtreme);
  await openApp(user);
  await expect(page.getByText("Kantor")).toBeVisible();
  await capture("home-shortcuts");

  await page.getByRole("button", { name: t("ride.whereTo") }).click();
  await expect(page.getByText(t("places.saved.title"))).toBeVisible();
  await capture("search-suggestions");

  await page.getByRole("searchbox").fill("stasiun");
  await expect(page.getByText("Stasiun Cikini")).toBeVisible();
  await capture("search-results");

  await page.getByRole("searchbox").fill("zzqqxx");
  await expect(page.getByText(t("places.noResults"))).toBeVisible();
  await capture("search-empty");

  await failRequests(page, "/places");
  await page.getByRole("searchbox").fill("monas");
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await capture("search-failed");
});

test("address search without location", async ({ page, t, createUser, openApp, capture }) => {
  await setDeviceLocation(page, { permission: "denied" });
  await openApp(await createUser(), { route: "AddressSearch", params: { purpose: "pickup" } });
  await expect(page.getByText(t("places.permission.denied"))).toBeVisible();
  await capture("search-denied");

  await page.getByRole("button", { name: t("places.currentLocation") }).click();
  await expect(page.getByText(t("places.permission.title"))).toBeVisible();
  await capture("permission");
});

test("pin on the map", async ({ page, t, createUser, openApp, captureMap }) => {
  await openApp(await createUser(), {
    route: "AddressPin",
    params: { purpose: "pickup", initialLocation: GAMBIR_STATION },
  });
  await expect(page.getByRole("button", { name: t("places.confirmPin") })).toBeEnabled();
  await captureMap("pin");

  await holdRequests(page, "/places/reverse");
  await dragMap(page, 100);
  await captureMap("pin-loading");
});

test("saved addresses", async ({ page, t, createUser, openApp, capture, isExtreme }) => {
  const user = await createUser();
  await openApp(user, { route: "SavedAddresses" });
  await expect(page.getByText(t("places.saved.empty"))).toBeVisible();
  await capture("saved-empty");

  await saveAddresses(user, isExtreme);
  await page.getByRole("button", { name: t("places.saved.add") }).click();
  await choosePlace(page, "Stasiun Cikini");
  await page.getByRole("button", { name: t("common.save"), exact: true }).click();
  await expect(page.getByText(t("places.saved.labelRequired"))).toBeVisible();
  await capture("saved-form");

  await page.getByLabel(t("places.saved.label"), { exact: true }).fill("Kampus");
  await page.getByRole("button", { name: t("common.save"), exact: true }).click();
  await expect(page.getByRole("button", { name: t("common.save"), exact: true })).toBeHidden();
  await capture("saved-list");
});
