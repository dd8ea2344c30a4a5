import { useQuery, useQueryClient } from "@tanstack/react-query";

import { getDriver } from "../../api/generated/operations";
import { DRIVER_KEY, mergeLatestJob } from "./driverCache";

/** The user's vehicles, availability, debt and active job. A user who has not registered has no vehicles. */
export const useDriver = () => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: DRIVER_KEY,
    queryFn: async ({ signal }) => mergeLatestJob(queryClient, await getDriver({ signal })),
  });
};
