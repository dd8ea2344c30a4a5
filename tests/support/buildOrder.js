import { buildModel } from "./buildModel";
import { TEST_USER } from "./fakeApi";
import { GAMBIR_STATION, GRAND_INDONESIA } from "./locations";

export const ORDER_ID = "0b1f6c7e-52a4-4f0d-8a31-6f3d9c2e7a10";
export const DRIVER_ID = "c4d2a9e1-7b35-4c68-9f02-1e8a5b3d6c20";
const DRIVER = {
  name: "Budi Santoso",
  plate: "B 3821 KQZ",
  vehicle: "motorcycle",
  vehicleModel: "Honda Vario",
  rating: 4.9,
};

const CREATED_AT = "2027-01-11T09:41:00+07:00";
const STATUS_FLOW = ["searching", "accepted", "arrived_pickup", "picked_up", "delivered", "completed"];

/** Returns the test user's Rp20.000 wallet ride as the server reports it at `status`. Later statuses have later versions. */
export const buildOrder = (status, fields) => {
  const flowIndex = STATUS_FLOW.indexOf(status);
  const statuses = flowIndex < 0 ? ["searching", status] : STATUS_FLOW.slice(0, flowIndex + 1);
  const isActive = flowIndex >= 0 && status !== "completed";
  return buildModel("OrderResponse", {
    id: ORDER_ID,
    version: statuses.length,
    role: "customer",
    userId: TEST_USER.id,
    customerName: TEST_USER.name,
    kind: "ride",
    vehicle: "motorcycle",
    status,
    isActive,
    createdAt: CREATED_AT,
    timeline: statuses.map((entry) => ({ status: entry, createdAt: CREATED_AT })),
    pickup: GAMBIR_STATION,
    dropoff: GRAND_INDONESIA,
    polyline: "hbud@{jpkSvzBvt@",
    distanceKm: 4,
    paymentMethod: "wallet",
    fare: 20_000,
    total: 20_000,
    searchRemainingSeconds: status === "searching" ? 180 : null,
    canCancel: status === "searching" || status === "accepted",
    canChangeDropoff: isActive,
    canRate: status === "completed",
    canTip: status === "completed",
    tipOptions: { minAmount: 1_000, maxAmount: 100_000, presets: [2_000, 5_000, 10_000] },
    ...(flowIndex > 0 && { driverId: DRIVER_ID, driver: DRIVER }),
    ...fields,
  });
};

export const FOOD_FIELDS = {
  kind: "food",
  restaurantStatus: "confirmed",
  subtotal: 50_000,
  fare: 8_000,
  total: 58_000,
  food: {
    restaurantId: "5e7a1c93-2d48-4b6f-a0c5-9d3e8f1b2a30",
    items: [
      { menuItemId: "8f2b4d61-9a07-4e3c-b5d8-2c6a7e9f1d40", name: "Nasi Goreng", qty: 2, price: 25_000, note: "" },
    ],
  },
};

export const PARCEL_FIELDS = {
  kind: "courier",
  courier: {
    senderName: TEST_USER.name,
    senderPhone: TEST_USER.phone,
    recipientName: "Dewi Lestari",
    recipientPhone: "+6281234567890",
    size: "M",
    weightKg: 2.5,
    note: "",
    hasHandoverCode: false,
  },
};

/** Returns a driver:location event's data, recorded `second` seconds after the order was created. */
export const buildDriverLocation = (second, fields) => ({
  orderId: ORDER_ID,
  lat: -6.18,
  lng: 106.828,
  heading: 0,
  recordedAt: new Date(Date.parse(CREATED_AT) + second * 1000).toISOString(),
  ageSeconds: 0,
  etaSeconds: 180,
  ...fields,
});
