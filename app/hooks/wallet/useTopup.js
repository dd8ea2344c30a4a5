import { getTopup } from "../../api/generated/operations";
import { usePolledPayment } from "./usePolledPayment";
import { WALLET_KEY } from "./useWallet";

export const getTopupKey = (topupId) => [...WALLET_KEY, "topups", topupId];

export const useTopup = (topupId) =>
  usePolledPayment({ queryKey: getTopupKey(topupId), queryFn: ({ signal }) => getTopup({ topupId, signal }) });
