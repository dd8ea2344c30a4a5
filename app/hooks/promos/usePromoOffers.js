import { skipToken, useQuery } from "@tanstack/react-query";

import { rankPromos } from "../../api/generated/operations";
import { PROMOS_KEY } from "./useTodayPromos";

/** Today's promos with their saving on an order of `total` (before any discount), best first. */
export const usePromoOffers = ({ service, total }) =>
  useQuery({
    queryKey: [...PROMOS_KEY, "offers", service, total],
    queryFn: total === undefined ? skipToken : ({ signal }) => rankPromos({ service, total, signal }),
    select: (page) => page.items,
    gcTime: 0,
    meta: { persist: false },
  });
