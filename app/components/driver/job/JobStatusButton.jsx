import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useJobStatus } from "../../../hooks/driver/useJobActions";
import { useErrorMessage } from "../../../hooks/useErrorMessage";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useRemainingSeconds } from "../../../hooks/useRemainingSeconds";
import { Button, Notice } from "../../ui";
import DistanceOverrideSheet from "./DistanceOverrideSheet";

// After a fast response, the second tap of a double tap would set the next status, which cannot be undone.
const MIN_TAP_INTERVAL_MS = 1_000;

/** The one button that moves the job to its next status. Far from the stop, it asks for a reason. */
const JobStatusButton = ({ order }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const mutation = useJobStatus(order.id);
  const [override, setOverride] = useState(null);
  const isJustTapped = useRemainingSeconds(mutation.submittedAt + MIN_TAP_INTERVAL_MS) > 0;
  const { nextStatus, cashToCollect } = order.job;
  const isOverriding = override?.body.status === nextStatus;
  // A request whose response was lost may have moved the job on, and then its error no longer applies.
  const error = mutation.variables?.status === nextStatus && mutation.error;

  const submitStatus = (body) =>
    mutation.mutate(body, {
      onError: ({ code, details }) => code === "too_far_from_stop" && setOverride({ body, ...details }),
    });

  return (
    <>
      {error && !isOverriding && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        title={t(`driver.job.actions.${nextStatus}`, { context: order.kind })}
        price={nextStatus === "completed" ? cashToCollect : undefined}
        isLoading={mutation.isPending || isJustTapped}
        isDisabled={isOffline}
        onPress={() => submitStatus({ status: nextStatus })}
      />
      {isOverriding && (
        <DistanceOverrideSheet
          distanceMeters={override.distanceMeters}
          isPending={mutation.isPending}
          error={error?.code === "too_far_from_stop" ? null : error}
          onConfirm={(overrideReason) => submitStatus({ ...override.body, overrideReason })}
          onClose={() => setOverride(null)}
        />
      )}
    </>
  );
};

export default JobStatusButton;
