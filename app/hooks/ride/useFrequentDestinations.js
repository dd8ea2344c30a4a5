import { useQuery } from "@tanstack/react-query";

import { listFrequentDestinations } from "../../api/generated/operations";

export const useFrequentDestinations = () =>
  useQuery({
    queryKey: ["frequentDestinations"],
    queryFn: ({ signal }) => listFrequentDestinations({ signal }),
    select: (page) => page.items,
  });
