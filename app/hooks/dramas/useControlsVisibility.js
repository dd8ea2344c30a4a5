import { useEffect, useState } from "react";

const HIDE_DELAY_MS = 3500;

/** Controls hide during playback, a few seconds after the last touch. `showControls` restarts that delay. */
export const useControlsVisibility = (isPlaying) => {
  const [shownAt, setShownAt] = useState(Date.now);
  const [isSeeking, setIsSeeking] = useState(false);

  useEffect(() => {
    if (!isPlaying || isSeeking || shownAt === null) return undefined;
    const timeoutId = setTimeout(() => setShownAt(null), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, isSeeking, shownAt]);

  return {
    isVisible: !isPlaying || shownAt !== null,
    showControls: () => setShownAt(Date.now()),
    hideControls: () => setShownAt(null),
    setIsSeeking,
  };
};
