import { API_URL } from "./servers";

const prepareBrowser = ({ apiUrl, session }) => {
  globalThis.serbaTestSettings = { apiUrl };
  // Only the first load is seeded, so that a reload behaves like a restart.
  if (!session || localStorage.getItem("preferences")) return;
  localStorage.setItem("secure:session", JSON.stringify(session));
  localStorage.setItem("preferences", JSON.stringify({ state: { hasSeenWelcome: true }, version: 0 }));
};

/** Opens a route directly, for tests whose subject is not the way there. */
export const navigate = async (page, name, params) => {
  await page.waitForFunction(() => globalThis.serbaTestSettings.navigation?.isReady());
  await page.evaluate((route) => globalThis.serbaTestSettings.navigation.open(...route), [name, params]);
};

export const loadApp = async (page, user, { route, params } = {}) => {
  const session = user && { id: user.id, token: user.token, needsProfileSetup: false };
  await page.addInitScript(prepareBrowser, { apiUrl: API_URL, session });
  await page.goto("/");
  if (route) await navigate(page, route, params);
  return page;
};
