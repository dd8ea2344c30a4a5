import { expect, test } from "./support";
import { getFeaturedTitle, getVideoPosition, savePosition, waitForPlaybackPast } from "./support/dramas";

const pressButton = (page, name) => page.getByRole("button", { name }).click();

const openFirstEpisode = async (page, t) => {
  await pressButton(page, t("home.services.dramas"));
  await page.getByRole("button", { name: "Pendekar Kabut", exact: true }).click();
  await pressButton(page, "1. Abu Padepokan");
};

/** Resolves to the position at which the next video starts to play. */
const watchForPlaybackStart = async (page) => {
  await page.evaluate(() =>
    document.addEventListener("play", ({ target }) => (globalThis.startPositionS = target.currentTime), {
      capture: true,
      once: true,
    }),
  );
  return () => page.evaluate(() => globalThis.startPositionS);
};

test("acceptance 11: drama resume", async ({ page, t, createUser, openApp }) => {
  await openApp(await createUser());
  await openFirstEpisode(page, t);
  await waitForPlaybackPast(page, 0);
  await pressButton(page, t("dramas.player.pause"));
  const skipCount = 30;
  for (let index = 0; index < skipCount; index += 1)
    await pressButton(page, t("dramas.player.forward", { seconds: 10 }));
  const stopPositionS = Math.floor(await getVideoPosition(page));

  await page.reload();
  const getStartPosition = await watchForPlaybackStart(page);
  await openFirstEpisode(page, t);

  await waitForPlaybackPast(page, stopPositionS + 1);
  expect(await getStartPosition()).toBeCloseTo(stopPositionS, 0);
  expect(stopPositionS).toBeGreaterThanOrEqual(300);
});

test("a slow stream starts at the saved position and never saves 0", async ({ page, t, createUser, openApp }) => {
  const user = await createUser();
  const title = await getFeaturedTitle(user);
  await savePosition(user, title, 1, 300);
  await openApp(user, { route: "Dramas" });
  const savedPositions = [];
  page.on("request", (request) => {
    if (request.method() === "PUT" && request.url().endsWith("/progress"))
      savedPositions.push(request.postDataJSON().positionS);
  });
  const videoRoute = new Promise((resolve) => page.route(/\.mp4$/, resolve, { times: 1 }));
  const getStartPosition = await watchForPlaybackStart(page);

  await pressButton(page, t("dramas.resumeAt", { position: "5:00" }));
  await expect(page.getByText("5:00", { exact: true })).toBeVisible();
  await (await videoRoute).continue();
  await waitForPlaybackPast(page, 302);
  await pressButton(page, t("common.back"));

  await expect.poll(() => savedPositions.length).toBeGreaterThan(0);
  expect(Math.min(...savedPositions)).toBeGreaterThanOrEqual(300);
  expect(await getStartPosition()).toBeCloseTo(300, 0);
});

test("the next episode follows the end of one", async ({ page, t, createUser, openApp }) => {
  const user = await createUser();
  const title = await getFeaturedTitle(user);
  await savePosition(user, title, 1, 377);
  await openApp(user, { route: "DramaDetail", params: { titleId: title.id } });
  await pressButton(page, t("dramas.resumeAt", { position: "6:17" }));
  await waitForPlaybackPast(page, 377);

  await pressButton(page, t("dramas.player.forward", { seconds: 10 }));
  await pressButton(page, t("dramas.player.playNow"));
  await pressButton(page, t("dramas.player.pause"));

  expect(await getVideoPosition(page)).toBeLessThan(60);
  await pressButton(page, t("common.back"));
  await expect(page.getByRole("button", { name: "1. Sepeda Ontel" })).toContainText(t("dramas.watched"));
});
