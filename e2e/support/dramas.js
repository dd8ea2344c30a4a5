import { expect } from "@playwright/test";

export const getFeaturedTitle = async (user) => (await user.api.get("/titles/highlights")).featured;

export const savePosition = (user, title, episodeNo, positionS) =>
  user.api.put(`/titles/${title.id}/progress`, { episodeNo, positionS, watchedAt: new Date().toISOString() });

export const getVideoPosition = (page) => page.locator("video").evaluate((video) => video.currentTime);

export const waitForPlaybackPast = (page, positionS) =>
  expect.poll(() => getVideoPosition(page), { intervals: [100] }).toBeGreaterThan(positionS);

/** Waits until the controls hide during playback, reopens them and pauses, which keeps them visible. */
export const pausePlayback = async (page, t) => {
  await page.getByRole("button", { name: t("dramas.player.showControls") }).click();
  await page.getByRole("button", { name: t("dramas.player.pause") }).click();
};
