import { expect, pressButton, setOffline, test } from "./support";

test("today's promos stay visible offline", async ({ page, createUser, openApp }) => {
  await openApp(await createUser());
  await expect(page.getByText("HEMAT20")).toBeVisible();

  await setOffline(page);
  await pressButton(page, "See all");

  await expect(page.getByText("20% off rides")).toBeVisible();
});
