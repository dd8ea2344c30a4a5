import { expect } from "@playwright/test";

import { getSampleMenu } from "./food";
import { GAMBIR_STATION, GRAND_INDONESIA } from "./location";
import { registerUser } from "./users";

const JOB_STATUSES = ["accepted", "arrived_pickup", "picked_up", "delivered", "completed"];
const TRIP = { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA };
const APPROACH_POSITION = { lat: -6.1815, lng: 106.824 };
const RECIPIENT = { recipientName: "Dewi Lestari", recipientPhone: "081234567890", note: "Dokumen, jangan dilipat" };

const placeOrder = (user, { quoteId }, fields) =>
  user.api.post("/orders", { quoteId, paymentMethod: "wallet", ...fields });

/** Books a Rp20.000 motorcycle ride. `fields` go to POST /orders. */
export const placeRide = async (user, { promoCode, ...fields } = {}) => {
  const { options } = await user.api.post("/quotes/ride", { ...TRIP, promoCode });
  return placeOrder(user, options[0], fields);
};

export const placeParcel = async (user, fields) => {
  const option = await user.api.post("/quotes/courier", { ...TRIP, size: "M", weightKg: 2.5 });
  const courier = { senderName: user.name, senderPhone: user.phone, ...RECIPIENT };
  return placeOrder(user, option, { courier, ...fields });
};

/** Orders two dishes from a restaurant that never closes, for delivery to Gambir station. */
export const placeFoodOrder = async (user, fields) => {
  const menu = await getSampleMenu(user);
  const restaurantId = menu.restaurant.id;
  const [firstDish, secondDish] = menu.items.filter(({ available }) => available);
  const items = [
    { menuItemId: firstDish.id, qty: 2, note: "Tidak pedas" },
    { menuItemId: secondDish.id, qty: 1, note: "" },
  ];
  const option = await user.api.post("/quotes/food", { restaurantId, items, dropoff: GAMBIR_STATION });
  return placeOrder(user, option, fields);
};

/** Registers an approved motorcycle driver, who is offline. */
export const createDriver = async (name = "Budi Santoso") => {
  const driver = await registerUser({ name });
  await driver.api.post("/dev/drivers", { phone: driver.phone, vehicle: "motorcycle", approval: "approved" });
  return driver;
};

export const sendDriverLocation = (driver, { lat, lng }) =>
  driver.api.post("/driver/location", { lat, lng, heading: 60, recordedAt: new Date().toISOString() });

const acceptOrder = async (order, driver) => {
  const services = [order.kind];
  await driver.api.put("/driver/availability", { online: true, vehicle: "motorcycle", services, ...APPROACH_POSITION });
  // An earlier test may have left an order that is still searching, and its offer comes first.
  await expect(async () => {
    const { offer } = await driver.api.get("/driver/offer");
    if (offer) await driver.api.post(`/driver/offers/${offer.id}/${offer.orderId === order.id ? "accept" : "decline"}`);
    expect(offer?.orderId).toBe(order.id);
  }).toPass({ intervals: [200], timeout: 30_000 });
};

/** Takes `order` through each remaining status up to `targetStatus`, as `driver`, who goes offline at the end. */
export const advanceOrder = async (order, driver, targetStatus) => {
  let { activeJob: job } = await driver.api.get("/driver");
  if (!job) await acceptOrder(order, driver);
  job = await driver.api.get(`/orders/${order.id}`);
  while (JOB_STATUSES.indexOf(job.status) < JOB_STATUSES.indexOf(targetStatus)) {
    const status = job.job.nextStatus;
    await sendDriverLocation(driver, status === "arrived_pickup" || status === "picked_up" ? job.pickup : job.dropoff);
    job = await driver.api.post(`/driver/orders/${order.id}/status`, { status });
  }
  if (!job.job.isActive) await driver.api.put("/driver/availability", { online: false });
};

export const sendChatMessage = (user, order, text) =>
  user.api.post(`/orders/${order.id}/messages`, { clientId: crypto.randomUUID(), text });
