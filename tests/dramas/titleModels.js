import { buildModel } from "../support";

export const TITLE_ID = "3c0f6a0e-7d55-4b0b-9c53-5a2f1f6e9b21";

/** A series of two 600 s episodes. `progress` belongs to the episode that it names. */
export const buildTitle = (progress = null) =>
  buildModel("TitleResponse", {
    id: TITLE_ID,
    name: "Senja",
    progress,
    episodes: [1, 2].map((no) =>
      buildModel("EpisodeResponse", {
        no,
        durationS: 600,
        streamUrl: `/media/${no}.mp4`,
        progress: progress?.episodeNo === no ? progress : null,
      }),
    ),
  });

export const buildProgress = (episodeNo, positionS, watchedAt = "2020-01-01T10:00:00Z") => ({
  episodeNo,
  positionS,
  watchedAt,
});
