import { useQuery } from "@tanstack/react-query";

import { useServices } from "../useServices";
import { useLocationPermission } from "./useLocationPermission";

const POSITION_STALE_MS = 60_000;

export const createPositionQuery = (locationService) => ({
  queryKey: ["currentPosition"],
  queryFn: () => locationService.getPosition(),
  staleTime: POSITION_STALE_MS,
  // An unused position expires, so that a later booking never starts from where the user once was.
  gcTime: POSITION_STALE_MS,
  retry: false,
  meta: { persist: false },
});

/** Reads the device's position if the permission is already granted. It never prompts. */
export const useCurrentPosition = () => {
  const { location } = useServices();
  const { status } = useLocationPermission();
  const isGranted = status === "granted";
  const query = useQuery({ ...createPositionQuery(location), enabled: isGranted });

  return { position: isGranted ? query.data : undefined, isLoading: status === undefined || query.isLoading };
};
