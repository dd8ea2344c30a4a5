import { useEffect, useState } from "react";

const TICK_MS = 250;

const getRemainingSeconds = (deadlineMs) => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));

/** Counts down to `deadlineMs` (a Date.now() value), re-rendering once a second. Time in the background counts too. */
export const useRemainingSeconds = (deadlineMs) => {
  const [, setRenderedSeconds] = useState(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = getRemainingSeconds(deadlineMs);
      setRenderedSeconds(seconds);
      if (!(seconds > 0)) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return getRemainingSeconds(deadlineMs);
};
