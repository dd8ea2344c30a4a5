import { DELETION_STATUS_KEY } from "./useAccountDeletion";

export default {
  // A cash order blocks deletion without changing the wallet.
  "order:status": (_order, { queryClient }) => queryClient.invalidateQueries({ queryKey: DELETION_STATUS_KEY }),
};
