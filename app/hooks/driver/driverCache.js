import { getOrder } from "../../api/generated/operations";
import { setJobOutcome, useDriverModeStore } from "../../stores/driverModeStore";
import { cacheOrder } from "../orders/orderCache";

export const DRIVER_KEY = ["driver"];
export const OFFER_KEY = ["driverOffer"];
export const EARNINGS_KEY = ["driverEarnings"];

export const getActiveJob = (queryClient) => queryClient.getQueryData(DRIVER_KEY)?.activeJob;

export const refetchDriver = (queryClient) => queryClient.invalidateQueries({ queryKey: DRIVER_KEY });

const getJobOutcome = ({ id, status, job }) => {
  if (status === "completed") return { type: "completed", earning: job.earning };
  return status === "cancelled" ? { type: "cancelled" } : { type: "review", orderId: id };
};

/** Finds out how a job ended while the socket was down. A driver who was unassigned can no longer read the order. */
const fetchJobOutcome = async (orderId) => {
  try {
    return getJobOutcome(await getOrder({ orderId }));
  } catch (error) {
    return { type: error.status === 404 ? "unassigned" : "ended" };
  }
};

/** Returns a driver response with the latest known version of its job, which an event may have delivered first. */
export const mergeLatestJob = (queryClient, driver) => {
  const order = driver.activeJob && cacheOrder(queryClient, driver.activeJob);
  const activeJob = order?.job?.isActive ? order : null;
  const previousJob = getActiveJob(queryClient);
  if (previousJob && !activeJob) {
    setJobOutcome({ type: "ended" });
    fetchJobOutcome(previousJob.id).then((outcome) => {
      // The driver may have dismissed the card or taken another job during the request.
      if (useDriverModeStore.getState().jobOutcome?.type === "ended") setJobOutcome(outcome);
    });
  }
  return { ...driver, activeJob };
};

const setActiveJob = (queryClient, activeJob) => {
  queryClient.setQueryData(DRIVER_KEY, (driver) => driver && { ...driver, activeJob });
  // A response that is in flight may predate this change, and the end of a job can change the commission debt.
  if (!activeJob || queryClient.isFetching({ queryKey: DRIVER_KEY })) refetchDriver(queryClient);
};

/** Ends the active job, if it is the order `orderId`, and keeps `outcome` for Driver mode to show. */
export const endJob = (queryClient, orderId, outcome) => {
  if (getActiveJob(queryClient)?.id !== orderId) return;
  setJobOutcome(outcome);
  setActiveJob(queryClient, null);
  queryClient.invalidateQueries({ queryKey: EARNINGS_KEY });
};

/** Applies the driver's view of an order from an event or a write, and returns its latest known version. */
export const applyJobUpdate = (queryClient, update) => {
  const order = cacheOrder(queryClient, update);
  if (order.job?.isActive) {
    setJobOutcome(null);
    setActiveJob(queryClient, order);
  } else if (useDriverModeStore.getState().jobOutcome?.orderId === order.id) {
    // An operator has settled the order that was under review.
    setJobOutcome(getJobOutcome(order));
  } else {
    endJob(queryClient, order.id, getJobOutcome(order));
  }
  return order;
};

export const addOfferDeadline = (offer) =>
  offer && { ...offer, deadlineMs: Date.now() + offer.expiresInSeconds * 1000 };

export const openOffer = async (queryClient, offer) => {
  // A response that is in flight may have been read before `offer` existed.
  await queryClient.cancelQueries({ queryKey: OFFER_KEY });
  queryClient.setQueryData(OFFER_KEY, addOfferDeadline(offer));
};

export const closeOffer = (queryClient, offerId) => {
  queryClient.setQueryData(OFFER_KEY, (offer) => (offer?.id === offerId ? null : offer));
  if (queryClient.isFetching({ queryKey: OFFER_KEY })) queryClient.invalidateQueries({ queryKey: OFFER_KEY });
};
