import { useQuery } from "@tanstack/react-query";

import { getMenu } from "../../api/generated/operations";

export const useMenu = (restaurantId) =>
  useQuery({ queryKey: ["menu", restaurantId], queryFn: ({ signal }) => getMenu({ restaurantId, signal }) });
