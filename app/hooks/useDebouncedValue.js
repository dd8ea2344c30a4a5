import debounce from "lodash.debounce";
import { useEffect, useState } from "react";

const DEBOUNCE_MS = 300;

/** Returns `value` once it has stopped changing, for inputs that start a request. */
export const useDebouncedValue = (value) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const [scheduleUpdate] = useState(() => debounce(setDebouncedValue, DEBOUNCE_MS));

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);

  return debouncedValue;
};
