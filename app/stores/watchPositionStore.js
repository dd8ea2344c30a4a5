import { isRefusal } from "../api/ApiError";
import { saveWatchProgress } from "../api/generated/operations";
import { getPositionKey } from "../utils/watchProgress";
import { createUserStore } from "./createUserStore";
import { useSessionStore } from "./sessionStore";

/** Each episode's last position on this device: `{ titleId, episodeNo, positionS, watchedAt, isUploaded }`. */
export const useWatchPositionStore = createUserStore(() => ({ positions: {} }), { name: "watchPositions" });

const storePosition = (position) =>
  useWatchPositionStore.setState(({ positions }) => ({
    positions: { ...positions, [getPositionKey(position.titleId, position.episodeNo)]: position },
  }));

const uploadPosition = async (position) => {
  const { titleId, episodeNo, positionS, watchedAt } = position;
  try {
    await saveWatchProgress({ titleId, body: { episodeNo, positionS, watchedAt } });
  } catch (error) {
    // A refusal means that the episode is gone. After any other failure the next upload tries again.
    if (!isRefusal(error)) return;
  }
  const isCurrent = useWatchPositionStore.getState().positions[getPositionKey(titleId, episodeNo)] === position;
  if (isCurrent) storePosition({ ...position, isUploaded: true });
};

/** Sends the positions that the server lacks. It never rejects. */
export const uploadWatchPositions = () =>
  Promise.all(
    Object.values(useWatchPositionStore.getState().positions)
      .filter((position) => !position.isUploaded)
      .map(uploadPosition),
  );

export const recordWatchPosition = ({ titleId, episodeNo, positionS }) => {
  // The player saves when it closes, which a sign-out also causes.
  if (!useSessionStore.getState().session) return;
  storePosition({ titleId, episodeNo, positionS, watchedAt: new Date().toISOString(), isUploaded: false });
  uploadWatchPositions();
};
