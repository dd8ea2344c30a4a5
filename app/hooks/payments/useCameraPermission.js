import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "../useServices";

const PERMISSION_KEY = ["cameraPermission"];

/** Refetched on each return to the foreground, because the user may have changed it in the system settings. */
export const useCameraPermission = () => {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: camera.getPermission,
    meta: { persist: false },
  });

  const requestPermission = async () => queryClient.setQueryData(PERMISSION_KEY, await camera.requestPermission());

  return { status, requestPermission };
};
