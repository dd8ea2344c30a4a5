import { PROMOS_KEY } from "./useTodayPromos";

const STATUSES_THAT_CHANGE_USES = ["searching", "cancelled", "no_driver"];

export default {
  "order:status": (order, { queryClient }) => {
    if (order.promoCode && STATUSES_THAT_CHANGE_USES.includes(order.status)) {
      queryClient.invalidateQueries({ queryKey: PROMOS_KEY });
    }
  },
};
