const DAY_SECONDS = 24 * 60 * 60;
const MAX_TEST_DURATION_SECONDS = 10 * 60;

/** Resolves to the server's `{ now, today }`. */
export const advanceServerClock = (api, advanceSeconds) => api.post("/dev/clock", { advanceSeconds });

/** Promos, limits and spending belong to a Jakarta day, so the server's date must not change during a test. */
export const skipImminentMidnight = async (api) => {
  const { now, today } = await advanceServerClock(api, 0);
  const remainingSeconds = DAY_SECONDS - Math.floor((Date.parse(now) - Date.parse(`${today}T00:00+07:00`)) / 1000);
  if (remainingSeconds < MAX_TEST_DURATION_SECONDS) await advanceServerClock(api, remainingSeconds);
};
