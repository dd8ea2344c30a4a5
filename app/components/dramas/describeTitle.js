import { formatDuration } from "../../utils/units";
import { formatPosition, getCurrentEpisode, getStartPosition, isFinished } from "../../utils/watchProgress";

export const isFilm = (title) => title.episodes.length === 1;

export const listTitleFacts = (t, title) =>
  [
    t(`dramas.genres.${title.genre}`),
    title.releaseYear,
    isFilm(title)
      ? formatDuration(title.episodes[0].durationS)
      : t("dramas.episodeCount", { count: title.episodes.length }),
  ].filter(Boolean);

export const getEpisodeName = (t, { no, name }) => (name ? `${no}. ${name}` : t("dramas.episode", { no }));

export const describeEpisodeProgress = (t, episode) => {
  if (isFinished(episode)) return t("dramas.watched");
  const positionS = getStartPosition(episode);
  const duration = formatDuration(episode.durationS - positionS);
  return positionS > 0 ? t("dramas.remaining", { duration }) : duration;
};

/** Returns the episode that a title's main button plays, and that button's text. */
export const getWatchAction = (t, title) => {
  const episode = getCurrentEpisode(title);
  if (!episode) return { episodeNo: title.episodes[0].no, label: t("dramas.watchAgain") };
  const positionS = getStartPosition(episode);
  const startLabel = t(isFilm(title) ? "dramas.watch" : "dramas.watchEpisode", { no: episode.no });
  const label = positionS > 0 ? t("dramas.resumeAt", { position: formatPosition(positionS) }) : startLabel;
  return { episodeNo: episode.no, label };
};
