/** How often an online driver's position is sent. */
export const LOCATION_INTERVAL_MS = 5_000;
