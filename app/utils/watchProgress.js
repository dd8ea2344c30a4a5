import { formatCountdown } from "./units";

// The last 3% of an episode is its credits.
const FINISHED_FRACTION = 0.97;

export const getPositionKey = (titleId, episodeNo) => `${titleId}:${episodeNo}`;

const getWatchedTime = (progress) => (progress ? Date.parse(progress.watchedAt) : 0);

const selectLatest = (first, second) => (getWatchedTime(second) > getWatchedTime(first) ? second : first);

/** Returns `title` with each episode's progress from the server or from this device, whichever is more recent. */
export const mergeProgress = (title, devicePositions) => {
  const episodes = title.episodes.map((episode) => ({
    ...episode,
    progress: selectLatest(episode.progress, devicePositions[getPositionKey(title.id, episode.no)]),
  }));
  return { ...title, episodes, progress: episodes.map((episode) => episode.progress).reduce(selectLatest, null) };
};

export const getWatchedFraction = ({ progress, durationS }) => Math.min(1, (progress?.positionS ?? 0) / durationS);

export const isFinished = (episode) => getWatchedFraction(episode) >= FINISHED_FRACTION;

/** A finished episode starts over. */
export const getStartPosition = (episode) => (isFinished(episode) ? 0 : (episode.progress?.positionS ?? 0));

export const getNextEpisode = (title, episode) => title.episodes.find(({ no }) => no > episode.no);

/** Returns the last watched episode or, if that is finished, the next. Undefined once the title is finished. */
export const getCurrentEpisode = (title) => {
  const lastEpisode = title.episodes.find(({ no }) => no === title.progress?.episodeNo);
  if (!lastEpisode) return title.episodes[0];
  return isFinished(lastEpisode) ? getNextEpisode(title, lastEpisode) : lastEpisode;
};

/** Formats 300 as "5:00" and 3725 as "1:02:05". */
export const formatPosition = (positionS) => {
  const hours = Math.floor(positionS / 3600);
  const minutesAndSeconds = formatCountdown(positionS % 3600);
  return hours ? `${hours}:${minutesAndSeconds.padStart(5, "0")}` : minutesAndSeconds;
};
