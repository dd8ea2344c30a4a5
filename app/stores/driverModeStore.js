import { createUserStore } from "./createUserStore";

/**
 * `jobOutcome` is null or `{type, earning?, orderId?}`; `type` is completed, cancelled, review, unassigned or ended.
 */
export const useDriverModeStore = createUserStore(() => ({
  jobOutcome: null,
  offerCardHeight: 0,
  lastReportedAt: 0,
  isPositionLost: false,
  isBackgroundUnavailable: false,
}));

export const setJobOutcome = (jobOutcome) => useDriverModeStore.setState({ jobOutcome });
