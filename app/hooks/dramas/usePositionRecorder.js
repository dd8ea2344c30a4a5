import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

import { recordWatchPosition } from "../../stores/watchPositionStore";
import { HIGHLIGHTS_KEY } from "./useTitles";

const SAVE_INTERVAL_S = 10;

/** Saves the tracked position every 10 s of playback, when the app leaves the foreground and when the player closes. */
export const usePositionRecorder = ({ titleId, episodeNo, startPositionS }) => {
  const queryClient = useQueryClient();
  const positionRef = useRef(startPositionS);
  const savedPositionRef = useRef(startPositionS);

  const savePosition = () => {
    // Saving an unchanged position again would override a newer one from another device.
    if (positionRef.current === savedPositionRef.current) return;
    savedPositionRef.current = positionRef.current;
    recordWatchPosition({ titleId, episodeNo, positionS: positionRef.current });
  };

  const trackPosition = (positionS) => {
    positionRef.current = Math.floor(positionS);
    if (Math.abs(positionRef.current - savedPositionRef.current) >= SAVE_INTERVAL_S) savePosition();
  };

  const handleExit = useEffectEvent(savePosition);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => handleExit());
    return () => {
      subscription.remove();
      handleExit();
      queryClient.invalidateQueries({ queryKey: HIGHLIGHTS_KEY });
    };
  }, [queryClient]);

  return { trackPosition, savePosition };
};
