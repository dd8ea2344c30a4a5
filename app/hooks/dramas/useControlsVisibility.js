import { useEffect, useState } from "react";

const HIDE_DELAY_MS = 3500;

/** Controls hide during playback, a few seconds after the last touch. `show` restarts that delay. */
export const useControlsVisibility = (isPlaying) => {
  const [shownAt, setShownAt] = useState(Date.now);
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isPlaying || isHeld || shownAt === null) return undefined;
    const timeoutId = setTimeout(() => setShownAt(null), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, isHeld, shownAt]);

  return {
    isVisible: !isPlaying || shownAt !== null,
    show: () => setShownAt(Date.now()),
    hide: () => setShownAt(null),
    setIsHeld,
  };
};
