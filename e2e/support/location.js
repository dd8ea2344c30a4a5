import { expect } from "@playwright/test";

/** Places of the sample map. The route from the first to the second is 4.0 km for both vehicles. */
export const GAMBIR_STATION = { text: "Stasiun Gambir", lat: -6.17525, lng: 106.8307 };
export const GRAND_INDONESIA = { text: "Grand Indonesia Shopping Town", lat: -6.19505, lng: 106.8221 };

const mergeLocation = (changes) => {
  globalThis.simulatedLocation = { ...globalThis.simulatedLocation, ...changes };
};

/** Sets any of the device's `{permission, lat, lng, heading}`, before or after the app opens. */
export const setDeviceLocation = async (page, changes) => {
  await page.addInitScript(mergeLocation, changes);
  await page.evaluate(mergeLocation, changes);
};

/** Chooses the first result for `query` on the open address search. */
export const choosePlace = async (page, query) => {
  await page.getByRole("searchbox").fill(query);
  await page
    .getByRole("button", { name: new RegExp(`^\\W*${query}.* km`, "i") })
    .first()
    .click();
};

/** Drags the visible map horizontally with the mouse. */
export const dragMap = async (page, deltaX) => {
  const { x, y, width, height } = await page.getByTestId("map").filter({ visible: true }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 3);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 3, { steps: 10 });
  await page.mouse.up();
};

const isMapSettled = async () => {
  const readMaps = () => [...document.querySelectorAll("[data-testid=map]")].map((map) => map.innerHTML).join();
  const previousMaps = readMaps();
  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) await new Promise(requestAnimationFrame);
  return previousMaps.includes("/map/tiles/") && previousMaps === readMaps();
};

/** Resolves when the map has tiles and has not changed for several animation frames. */
export const waitForMap = (page) => expect.poll(() => page.evaluate(isMapSettled)).toBe(true);
