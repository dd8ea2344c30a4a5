import { useQuery } from "@tanstack/react-query";

import { useServices } from "../useServices";

/** Queries the map's manifest and tile URL template. The first run on a device extracts the bundled tiles. */
export const useTileSource = () => {
  const { tiles } = useServices();
  return useQuery({
    queryKey: ["tileSource"],
    queryFn: () => tiles.loadTileSource(),
    staleTime: "static",
    gcTime: Infinity,
    meta: { persist: false },
  });
};
