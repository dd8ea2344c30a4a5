import { formatPosition, getCurrentEpisode, getStartPosition, mergeProgress } from "../../app/utils/watchProgress";
import { buildProgress, buildTitle, TITLE_ID } from "./titleModels";

test.each([
  ["2020-01-01T17:00:01+07:00", 120],
  ["2020-01-01T16:59:59+07:00", 300],
])("against a server position from 10:00 UTC, a device position from %s gives %d", (watchedAt, expectedPositionS) => {
  const title = mergeProgress(buildTitle(buildProgress(1, 300)), {
    [`${TITLE_ID}:1`]: buildProgress(1, 120, watchedAt),
  });

  expect(title.progress.positionS).toBe(expectedPositionS);
});

test.each([
  [300, 300],
  [590, 0],
])("an episode of 600 s stopped at %d starts at %d", (positionS, expected) => {
  expect(getStartPosition(buildTitle(buildProgress(1, positionS)).episodes[0])).toBe(expected);
});

test.each([
  [null, 1],
  [buildProgress(1, 300), 1],
  [buildProgress(1, 600), 2],
  [buildProgress(2, 600), undefined],
])("with progress %j the current episode is %s", (progress, expectedNo) => {
  expect(getCurrentEpisode(buildTitle(progress))?.no).toBe(expectedNo);
});

test.each([
  [300, "5:00"],
  [3725.9, "1:02:05"],
])("formats %d as %s", (positionS, expected) => {
  expect(formatPosition(positionS)).toBe(expected);
});
