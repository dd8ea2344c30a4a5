import { test } from "../support";
import {
  followLink,
  importRestaurants,
  openBackOffice,
  openMenuItem,
  signInAsOperator,
  submitForm,
} from "../support/backOffice";
import { placeRide } from "../support/orders";

test("back office", async ({ browser, api, createUser, capture, isExtreme }) => {
  test.skip(isExtreme, "The back office is an English desktop page");
  const user = await createUser({ balance: 100_000 });
  const ride = await placeRide(user);
  await api.post("/dev/drivers", { phone: user.phone, approval: "pending" });
  const { operatorPage: page, close } = await openBackOffice(browser);
  const captureAfter = async (name, navigation) => {
    await navigation;
    await page.waitForLoadState();
    await capture(name, page);
  };

  await capture("sign-in", page);
  await captureAfter("dashboard", signInAsOperator(page, api));
  await openMenuItem(page, "Driver registrations");
  await captureAfter("registration", page.getByRole("cell").first().getByRole("link").click());
  await captureAfter("user", page.goto(`/admin/users/details/${user.id}`));
  await captureAfter("order", page.goto(`/admin/orders/details/${ride.id}`));
  await captureAfter("restaurants", openMenuItem(page, "Restaurants"));
  await captureAfter("restaurant", followLink(page, "Dapur Bu Sari"));
  await captureAfter("restaurant-form", followLink(page, "Edit"));
  await captureAfter("import-problems", importRestaurants(page, ["kode restoran;kode menu;harga", "R1;D1;25rb"]));
  await openMenuItem(page, "QR merchants");
  await captureAfter("merchant", followLink(page, "Warung Bu Tini"));
  const signUrl = await page.getByRole("link", { name: "Open the printable sign" }).getAttribute("href");
  await captureAfter("merchant-sign", page.goto(signUrl));
  await page.goBack();
  await openMenuItem(page, "Promos");
  await followLink(page, "HEMAT20");
  await followLink(page, "Edit");
  await page.getByLabel("Discount (%)").fill("120");
  await captureAfter("promo-form-error", submitForm(page, "Save"));
  await captureAfter("empty-list", openMenuItem(page, "Withdrawals"));

  const deletedUser = await createUser({ balance: 7_500 });
  await deletedUser.api.post("/me/deletion-request", { forfeitAmount: 7_500 });
  await user.api.post(`/orders/${ride.id}/safety-alerts`, {});
  await captureAfter("deletions", openMenuItem(page, "Deletion requests"));
  await captureAfter("deletion", page.goto(`/admin/deletions/details/${deletedUser.id}`));
  await captureAfter("deletion-form", followLink(page, "Erase now"));

  await user.api.post(`/orders/${ride.id}/cancel`, {});
  await close();
});
