import path from "node:path";

import { test as base, expect } from "@playwright/test";

import i18n from "../../app/locales";
import { createApiClient } from "./apiClient";
import { loadApp } from "./appPage";
import { skipImminentMidnight } from "./clock";
import { writeContactSheets } from "./contactSheets";
import { emulateFontScale } from "./fontScale";
import { waitForMap } from "./location";
import { collectErrors, expectNamedControls } from "./pageChecks";
import { APP_URL } from "./servers";
import { deactivateUsers, LONG_NAME, registerUser } from "./users";

const SCREENSHOT_DIRECTORY = path.join(__dirname, "../../screenshots");
const EXTREME_FONT_SCALE = 1.3;
// The browser draws a ring around the first control of a modal, which a phone does not.
const HIDDEN_FOCUS_RING = ":focus-visible { outline: none }";

const checkPage = async (page, errors) => {
  if (!page.isClosed()) {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await expectNamedControls(page);
  }
  expect(errors, "console errors").toEqual([]);
};

const waitForRender = (page) =>
  page.waitForFunction(
    () => document.fonts.status === "loaded" && [...document.images].every((image) => image.complete),
  );

export const test = base.extend({
  /** True in the small-phone project, whose scenarios use long names, large amounts and large text. */
  isExtreme: [false, { option: true }],

  /** A client without a session. Each test starts with the simulated drivers, restaurants and gateway stopped. */
  api: [
    async ({}, use) => {
      const api = createApiClient();
      await api.put("/dev/simulation", { isEnabled: false });
      await skipImminentMidnight(api);
      await use(api);
      await deactivateUsers();
    },
    { auto: true },
  ],

  page: async ({ page, isExtreme }, use) => {
    if (isExtreme) await page.addInitScript(emulateFontScale, EXTREME_FONT_SCALE);
    const errors = collectErrors(page);
    await use(page);
    await checkPage(page, errors);
  },

  t: ({ locale }, use) => use(i18n.getFixedT(locale.slice(0, 2))),

  createUser: ({ isExtreme }, use) =>
    use((options) => registerUser({ name: isExtreme ? LONG_NAME : "Sari Wulandari", ...options })),

  /** `openApp(user, { route, params })` opens `page` signed in. Without a user it is a fresh install. */
  openApp: ({ page }, use) => use((user, options) => loadApp(page, user, options)),

  /** Like openApp, on a second device. Resolves to that device's page. */
  openSecondApp: async ({ browser, isExtreme }, use) => {
    const context = await browser.newContext();
    if (isExtreme) await context.addInitScript(emulateFontScale, EXTREME_FONT_SCALE);
    const page = await context.newPage();
    const errors = collectErrors(page);
    await use((user, options) => loadApp(page, user, options));
    await checkPage(page, errors);
    await context.close();
  },

  capturedDirectories: [
    async ({ browser }, use) => {
      const directories = new Set();
      await use(directories);
      for (const directory of directories) await writeContactSheets(browser, directory);
    },
    { scope: "worker" },
  ],

  /** `capture(name)` writes screenshots/<spec>-<language>/<name>.png. */
  capture: async ({ page, locale, capturedDirectories }, use, testInfo) => {
    const directory = path.join(
      SCREENSHOT_DIRECTORY,
      `${path.basename(testInfo.file, ".spec.js")}-${locale.slice(0, 2)}`,
    );
    await use(async (name, targetPage = page) => {
      await waitForRender(targetPage);
      await expectNamedControls(targetPage);
      await targetPage.screenshot({
        path: path.join(directory, `${name}.png`),
        animations: "disabled",
        // The back office's content security policy rejects an injected style.
        style: targetPage.url().startsWith(APP_URL) ? HIDDEN_FOCUS_RING : undefined,
      });
      capturedDirectories.add(directory);
    });
  },

  /** `captureMap(name)` captures the page once its map has settled. */
  captureMap: ({ page, capture }, use) =>
    use(async (name) => {
      await waitForMap(page);
      await capture(name);
    }),
});
