import { useQuery } from "@tanstack/react-query";

import { getSpendingSummary } from "../../api/generated/operations";
import { WALLET_KEY } from "./useWallet";

export const SPENDING_KEY = [...WALLET_KEY, "spending"];

/** `month` is YYYY-MM. Without it the server picks the current month. */
export const useSpendingSummary = (month) =>
  useQuery({
    queryKey: [...SPENDING_KEY, month ?? "current"],
    queryFn: ({ signal }) => getSpendingSummary({ month, signal }),
  });
