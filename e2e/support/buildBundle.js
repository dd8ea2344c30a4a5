import { request } from "@playwright/test";

import { APP_URL } from "./servers";

/** Requests the bundle once, so that a build error is reported in full and no test's timeout includes the build. */
export default async function buildBundle() {
  const client = await request.newContext({ baseURL: APP_URL, timeout: 600_000 });
  const html = await (await client.get("/")).text();
  const response = await client.get(html.match(/<script src="([^"]+)"/)[1].replaceAll("&amp;", "&"));
  if (!response.ok()) throw new Error(`The bundle failed to build: ${(await response.json()).message}`);
  await client.dispose();
}
