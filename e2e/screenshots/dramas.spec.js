import {
  expect,
  expectText,
  failRequests,
  holdRequests,
  LONG_NAME,
  pressButton,
  rewriteResponses,
  setOffline,
  test,
} from "../support";
import { getFeaturedTitle, pausePlayback, savePosition, waitForPlaybackPast } from "../support/dramas";

const rotateToLandscape = (page) => {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width: height, height: width });
};

test("catalogue and detail", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  const user = await createUser();
  const [series, secondSeries] = (await user.api.get("/titles")).items;
  await savePosition(user, secondSeries, 1, 90);
  await savePosition(user, series, 1, 390);
  await savePosition(user, series, 2, 300);
  if (isExtreme)
    await rewriteResponses(page, `/titles/${series.id}`, (title) => ({ ...title, name: LONG_NAME, posterUrl: null }));
  await openApp(user, { route: "Dramas" });
  await expectText(page, t("dramas.continueWatching"));
  await capture("catalogue");
  await page.getByText("Orbit Khatulistiwa").scrollIntoViewIfNeeded();
  await capture("catalogue-grid");

  await pressButton(page, t("dramas.featured"));
  await expectText(page, t("dramas.watched"));
  await capture("detail");
  await setOffline(page);
  await expectText(page, t("common.offline"));
  await capture("detail-offline");
});

test("catalogue states", async ({ page, t, createUser, openApp, capture }) => {
  const endFailure = await failRequests(page, /^\/titles/);
  await openApp(await createUser(), { route: "Dramas" });
  await expectText(page, t("common.loadFailed"));
  await capture("catalogue-failed");

  await endFailure();
  const endHold = await holdRequests(page, /^\/titles/);
  await pressButton(page, t("common.back"));
  await pressButton(page, t("home.services.dramas"));
  await expectText(page, t("dramas.allTitles"));
  await capture("catalogue-loading");

  await pressButton(page, t("common.back"));
  await endHold();
  await rewriteResponses(page, "/titles", (list) => ({ ...list, items: [] }));
  await pressButton(page, t("home.services.dramas"));
  await expectText(page, t("dramas.empty.title"));
  await capture("catalogue-empty");
});

test("player", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const title = await getFeaturedTitle(user);
  await savePosition(user, title, 1, 370);
  await rotateToLandscape(page);
  const endFailure = await failRequests(page, /\.mp4$/);
  await openApp(user, { route: "DramaPlayer", params: { titleId: title.id, episodeNo: 1 } });
  await expectText(page, t("dramas.player.failed"));
  await capture("player-failed");

  await endFailure();
  const videoRoute = new Promise((resolve) => page.route(/\.mp4$/, resolve, { times: 1 }));
  await pressButton(page, t("common.retry"));
  await expectText(page, "6:10");
  await capture("player-buffering");

  await (await videoRoute).continue();
  await waitForPlaybackPast(page, 370);
  await expect(page.getByRole("button", { name: t("dramas.player.showControls") })).toBeVisible();
  await capture("player-playing");
  await pausePlayback(page, t);
  await capture("player-paused");

  await pressButton(page, t("dramas.player.forward", { seconds: 10 }));
  await page.getByRole("button", { name: t("dramas.player.play"), exact: true }).click();
  await expectText(page, t("dramas.player.playNow"));
  await capture("player-ended");
});
