import { SPENDING_KEY } from "./useSpendingSummary";
import { WALLET_KEY } from "./useWallet";

export default {
  // Events can arrive out of order, so the balance is refetched instead of being read from the event.
  "wallet:update": (_data, { queryClient }) => queryClient.invalidateQueries({ queryKey: WALLET_KEY }),
  // A cash order adds to the spending without changing the wallet.
  "order:status": ({ status }, { queryClient }) => {
    if (status === "completed") queryClient.invalidateQueries({ queryKey: SPENDING_KEY });
  },
};
