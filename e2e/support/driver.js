import path from "node:path";

import { expect } from "@playwright/test";

import { getButton } from "./controls";

const PHOTO_PATH = path.join(__dirname, "licence.png");

export const getOnlineSwitch = (page, t) => page.getByRole("switch", { name: t("driver.online") });

export const goOnline = async (page, t) => {
  await getOnlineSwitch(page, t).click();
  await expect(getOnlineSwitch(page, t).last()).toBeChecked();
};

/** An online driver would take the next test's offers until the last location is 30 s old. */
export const goOffline = (driver) => driver.api.put("/driver/availability", { online: false });

export const chooseLicencePhoto = async (page, t) => {
  const chooserPromise = page.waitForEvent("filechooser");
  await getButton(page, t("driver.registration.sources.library")).click();
  await (await chooserPromise).setFiles(PHOTO_PATH);
};

/** Waits for the offer of an order of `customer`. Orders that earlier tests left searching are declined. */
export const waitForOffer = async (driver, customer) => {
  await expect(async () => {
    const { items } = await customer.api.get("/orders?state=active");
    const { offer } = await driver.api.get("/driver/offer");
    const isExpected = items.some(({ id }) => id === offer?.orderId);
    if (offer && items.length > 0 && !isExpected) await driver.api.post(`/driver/offers/${offer.id}/decline`);
    expect(isExpected).toBe(true);
  }).toPass({ intervals: [200], timeout: 45_000 });
};

export const waitForDriverLocation = (customer, orderId, { lat, lng }) =>
  expect.poll(async () => (await customer.api.get(`/orders/${orderId}`)).driverLocation).toMatchObject({ lat, lng });
