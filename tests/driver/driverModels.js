import { buildModel, fakeApi } from "../support";
import { buildOrder, ORDER_ID } from "../support/buildOrder";

const NEXT_STATUSES = {
  accepted: "arrived_pickup",
  arrived_pickup: "picked_up",
  picked_up: "delivered",
  delivered: "completed",
};

export const MOTORCYCLE = {
  vehicle: "motorcycle",
  model: "Honda Vario",
  plate: "B 3821 KQZ",
  approval: "approved",
  rejectionReason: null,
  services: ["ride", "food", "courier"],
};

export const buildDriver = (fields) =>
  buildModel("DriverResponse", { vehicles: [MOTORCYCLE], debtLimit: 50_000, ...fields });

export const ONLINE_FIELDS = { online: true, vehicle: "motorcycle", services: MOTORCYCLE.services };

export const stubDriver = (fields) => fakeApi.on("getDriver", buildDriver(fields));

/** Returns the driver's view of a Rp20.000 wallet ride at `status`. */
export const buildJob = (status, { job, ...fields } = {}) => {
  const nextStatus = NEXT_STATUSES[status] ?? null;
  const canCancel = status === "accepted" || status === "arrived_pickup";
  const isActive = nextStatus !== null;
  return buildOrder(status, {
    role: "driver",
    job: buildModel("Job", {
      isActive,
      nextStatus,
      earning: 16_000,
      canCancel,
      canReportProblem: isActive && !canCancel,
      ...job,
    }),
    ...fields,
  });
};

export const buildOffer = (fields) => {
  const { pickup, dropoff, polyline } = buildOrder("searching");
  return buildModel("OfferResponse", {
    id: "3a9e5c21-6b7d-4f80-9c1e-2d4f6a8b0c50",
    orderId: ORDER_ID,
    kind: "ride",
    paymentMethod: "wallet",
    fare: 20_000,
    earning: 16_000,
    pickup,
    dropoff,
    polyline,
    pickupPolyline: polyline,
    pickupDistanceKm: 1.2,
    pickupDurationSeconds: 240,
    expiresInSeconds: 15,
    timeoutSeconds: 15,
    ...fields,
  });
};
