import { useNavigation } from "@react-navigation/native";
import { useEventListener } from "expo";
import { useVideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";

import { resolveMediaUrl } from "../../api/client";
import { getStartPosition } from "../../utils/watchProgress";
import { usePositionRecorder } from "./usePositionRecorder";

const TIME_UPDATE_INTERVAL_S = 0.5;
const SEEK_TOLERANCE_S = 5;

const setUpPlayer = (player) => {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
};

const setPlayerPosition = (player, positionS) => {
  player.currentTime = positionS;
};

const getPlaybackStatus = ({ playerStatus, isPlaying, hasEnded }) => {
  if (playerStatus === "error") return "error";
  if (hasEnded) return "ended";
  if (playerStatus !== "readyToPlay") return "loading";
  return isPlaying ? "playing" : "paused";
};

/** Plays one episode from its saved position. `status` is "loading", "playing", "paused", "ended" or "error". */
export const useEpisodePlayback = (titleId, episode) => {
  const navigation = useNavigation();
  const source = { uri: resolveMediaUrl(episode.streamUrl), contentType: episode.isHls ? "hls" : "auto" };
  const player = useVideoPlayer(source, setUpPlayer);
  const [startPositionS] = useState(() => getStartPosition(episode));
  const [state, setState] = useState({ playerStatus: "loading", isPlaying: false, hasEnded: false });
  const [positionS, setPositionS] = useState(startPositionS);
  const [durationS, setDurationS] = useState(episode.durationS);
  const { trackPosition, savePosition } = usePositionRecorder({ titleId, episodeNo: episode.no, startPositionS });
  const hasStartedRef = useRef(false);
  // Until a seek completes the player reports its previous position, which at the start is 0 and must not be saved.
  const seekTargetRef = useRef(null);

  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  const updatePosition = (newPositionS) => {
    setPositionS(newPositionS);
    trackPosition(newPositionS);
  };

  const seekTo = (requestedS) => {
    if (!hasStartedRef.current) return;
    seekTargetRef.current = Math.min(Math.max(requestedS, 0), durationS);
    setPlayerPosition(player, seekTargetRef.current);
    updatePosition(seekTargetRef.current);
    savePosition();
    updateState({ hasEnded: false });
  };

  const handleTimeUpdate = ({ currentTime }) => {
    if (!hasStartedRef.current || state.hasEnded || state.playerStatus !== "readyToPlay") return;
    if (seekTargetRef.current !== null && Math.abs(currentTime - seekTargetRef.current) > SEEK_TOLERANCE_S) return;
    seekTargetRef.current = null;
    updatePosition(currentTime);
  };

  const handleStatusChange = useEffectEvent(({ status }) => {
    updateState({ playerStatus: status });
    if (status === "error") savePosition();
    if (status !== "readyToPlay" || hasStartedRef.current) return;
    hasStartedRef.current = true;
    if (player.duration > 0) setDurationS(player.duration);
    seekTo(startPositionS);
    player.play();
  });

  useEventListener(player, "timeUpdate", handleTimeUpdate);

  // The player loads from its creation, so a passive effect could subscribe too late for the first status.
  useLayoutEffect(() => {
    const subscription = player.addListener("statusChange", (event) => handleStatusChange(event));
    return () => subscription.remove();
  }, [player]);

  // A notification can open a screen above the player.
  useEffect(() => navigation.addListener("blur", () => player.pause()), [navigation, player]);

  useEventListener(player, "playingChange", ({ isPlaying }) => {
    updateState({ isPlaying });
    handleTimeUpdate(player);
    savePosition();
  });

  useEventListener(player, "playToEnd", () => {
    if (!hasStartedRef.current) return;
    updateState({ hasEnded: true });
    trackPosition(episode.durationS);
    savePosition();
  });

  return { player, status: getPlaybackStatus(state), positionS, durationS, seekTo };
};
