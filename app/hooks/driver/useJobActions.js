import { useQueryClient } from "@tanstack/react-query";

import { cancelJob, reportJobProblem, reportNoShow, setJobStatus } from "../../api/generated/operations";
import { triggerHaptic } from "../../utils/haptics";
import { useSingleMutation } from "../useSingleMutation";
import { applyJobUpdate, endJob, refetchDriver } from "./driverCache";

const useJobMutation = (mutationFn, onSuccess = applyJobUpdate) => {
  const queryClient = useQueryClient();
  return useSingleMutation({
    mutationFn,
    onSuccess: (order) => {
      triggerHaptic("success");
      onSuccess(queryClient, order);
    },
    // A refusal can mean that the job has changed, and a request that timed out may have taken effect.
    onError: () => {
      refetchDriver(queryClient);
    },
  });
};

/** `mutate({status, overrideReason?})`. The server ignores a repeat of the latest status. */
export const useJobStatus = (orderId) => useJobMutation((body) => setJobStatus({ orderId, body }));

export const useJobCancellation = (orderId) =>
  useJobMutation(
    (reason) => cancelJob({ orderId, body: { reason } }),
    (queryClient) => endJob(queryClient, orderId, { type: "unassigned" }),
  );

export const useNoShowReport = (orderId) => useJobMutation(() => reportNoShow({ orderId }));

/** `mutate({problem, note?})`. */
export const useProblemReport = (orderId) => useJobMutation((body) => reportJobProblem({ orderId, body }));
