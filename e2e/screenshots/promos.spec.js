import {
  expect,
  expectText,
  failRequests,
  holdRequests,
  navigate,
  rewriteResponses,
  setOffline,
  test,
} from "../support";

const EXTREME_PROMO = {
  title: "Pesta gajian akhir bulan untuk semua pelanggan setia",
  code: "PESTAGAJIANAKHIRBULAN2027",
  maxDiscount: 20_000_000,
  services: ["ride", "food", "courier"],
};

test("promos", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  await rewriteResponses(page, "/promos", (list) => {
    if (isExtreme) Object.assign(list.items[0], EXTREME_PROMO);
    list.items[2].remainingUses = 0;
    return list;
  });
  await openApp(await createUser({ balance: 248_500 }));
  const banner = page.getByText(isExtreme ? EXTREME_PROMO.code : "HEMAT20");
  await banner.scrollIntoViewIfNeeded();
  await capture("carousel");

  await banner.click();
  await expectText(page, t("promos.details"));
  await capture("details");

  await page.getByRole("button", { name: t("common.close") }).click();
  await navigate(page, "Promos");
  await expectText(page, t("errors.promo_limit_reached"));
  await capture("list");

  await setOffline(page);
  await page.getByText(t("promos.useFor.courier")).last().scrollIntoViewIfNeeded();
  await capture("list-offline");
});

test("promos without results", async ({ page, t, createUser, openApp, capture }) => {
  const stopHolding = await holdRequests(page, "/promos");
  await openApp(await createUser(), { route: "Promos" });
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await capture("loading");

  await stopHolding();
  const stopFailing = await failRequests(page, "/promos");
  await page.reload();
  await navigate(page, "Promos");
  await expectText(page, t("common.loadFailed"));
  await capture("failed");

  await stopFailing();
  await rewriteResponses(page, "/promos", (list) => ({ ...list, items: [] }));
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expectText(page, t("promos.empty.title"));
  await capture("empty");
});
