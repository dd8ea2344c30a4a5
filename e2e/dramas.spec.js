import { expect, pressButton, test } from "./support";
import { getFeaturedTitle, getVideoPosition, pausePlayback, savePosition, waitForPlaybackPast } from "./support/dramas";

const closePlayer = (page, t) => page.getByRole("button", { name: t("common.back"), exact: true }).click();

const openFirstEpisode = async (page, t) => {
  await pressButton(page, t("home.services.dramas"));
  await page.getByRole("button", { name: "Pendekar Kabut", exact: true }).click();
  await pressButton(page, "1. Abu Padepokan");
};

/** Resolves to a function that reads the position at which the next video started to play. */
const recordPlaybackStart = async (page) => {
  await page.evaluate(() =>
    document.addEventListener("play", ({ target }) => (globalThis.startPositionS = target.currentTime), {
      capture: true,
      once: true,
    }),
  );
  return () => page.evaluate(() => globalThis.startPositionS);
};

test("acceptance 11: Drama resume", async ({ page, t, createUser, openApp }) => {
  await openApp(await createUser());
  await openFirstEpisode(page, t);
  await pausePlayback(page, t);
  await pressButton(page, t("dramas.player.rewind", { seconds: 10 }));
  const skipCount = 30;
  for (let index = 0; index < skipCount; index += 1)
    await pressButton(page, t("dramas.player.forward", { seconds: 10 }));
  await expect(page.getByText("5:00", { exact: true })).toBeVisible();

  await page.reload();
  const getStartPosition = await recordPlaybackStart(page);
  await openFirstEpisode(page, t);

  await waitForPlaybackPast(page, 301);
  expect(await getStartPosition()).toBeCloseTo(300, 0);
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
  const getStartPosition = await recordPlaybackStart(page);

  await pressButton(page, t("dramas.resumeAt", { position: "5:00" }));
  await expect(page.getByText("5:00", { exact: true })).toBeVisible();
  await (await videoRoute).continue();
  await waitForPlaybackPast(page, 302);
  await pausePlayback(page, t);
  await closePlayer(page, t);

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

  await page.getByRole("button", { name: t("dramas.player.playNow") }).click({ timeout: 40_000 });
  await pausePlayback(page, t);

  expect(await getVideoPosition(page)).toBeLessThan(60);
  await closePlayer(page, t);
  await expect(page.getByRole("button", { name: "1. Sepeda Ontel" })).toContainText(t("dramas.watched"));
});

test("dragging the seek bar moves playback", async ({ page, t, createUser, openApp }) => {
  const user = await createUser();
  await openApp(user, { route: "DramaPlayer", params: { titleId: (await getFeaturedTitle(user)).id, episodeNo: 1 } });
  await pausePlayback(page, t);
  const seekBar = page.getByLabel(t("dramas.player.position"));

  await seekBar.dragTo(seekBar, { sourcePosition: { x: 10, y: 22 }, steps: 5 });

  await waitForPlaybackPast(page, 180);
  expect(await getVideoPosition(page)).toBeLessThan(210);
});
