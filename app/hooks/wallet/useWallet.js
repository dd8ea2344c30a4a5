import { useQuery } from "@tanstack/react-query";

import { getWallet } from "../../api/generated/operations";

/** Also the prefix of the history and top-up keys, so that invalidating it refreshes all of them. */
export const WALLET_KEY = ["wallet"];

// The server sends no event when a freeze or a payout block ends.
const getRestrictionEndInterval = ({ state }) => {
  const remainingSeconds = state.data?.frozenForSeconds ?? state.data?.payoutsBlockedForSeconds;
  return remainingSeconds ? remainingSeconds * 1000 : false;
};

export const useWallet = () =>
  useQuery({ queryKey: WALLET_KEY, queryFn: getWallet, refetchInterval: getRestrictionEndInterval });
