import { API_URL } from "./servers";

/** `path` is an exact pathname or a RegExp. Resolves to a function that ends the interception. */
const interceptRequests = async (page, path, handleRoute) => {
  const matchUrl = (url) =>
    url.origin === API_URL && (path instanceof RegExp ? path.test(url.pathname) : url.pathname === path);
  await page.route(matchUrl, handleRoute);
  return () => page.unroute(matchUrl, handleRoute);
};

export const setOffline = (page, isOffline = true) => page.context().setOffline(isOffline);

/** Leaves matching requests pending, which shows the loading or submitting state. */
export const holdRequests = (page, path) => interceptRequests(page, path, () => {});

export const failRequests = (page, path) => interceptRequests(page, path, (route) => route.abort());

/** Holds each matching POST request until the promise of `action()` resolves. */
export const runBeforePosts = (page, path, action) =>
  interceptRequests(page, path, async (route) => {
    if (route.request().method() === "POST") await action();
    await route.continue();
  });

/** Lets the server process matching requests, then loses the response. */
export const dropResponses = (page, path) =>
  interceptRequests(page, path, async (route) => {
    await route.fetch();
    await route.abort();
  });

/** Passes the server's JSON response through `transform`, for content that is impractical to create. */
export const rewriteResponses = (page, path, transform) =>
  interceptRequests(page, path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
