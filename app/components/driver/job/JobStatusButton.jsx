import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useJobStatus } from "../../../hooks/driver/useJobActions";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useRemainingSeconds } from "../../../hooks/useRemainingSeconds";
import HandoverCodeSheet from "../../safety/HandoverCodeSheet";
import { Button, ErrorNotice, Notice } from "../../ui";
import DistanceOverrideSheet from "./DistanceOverrideSheet";

// After a fast response, the second tap of a double tap would set the next status, which cannot be undone.
const MIN_TAP_INTERVAL_MS = 1_000;

/** Moves the job to its next status. It asks for a handover code, and far from the stop for a reason. */
const JobStatusButton = ({ order }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useJobStatus(order.id);
  const [override, setOverride] = useState(null);
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const isThrottled = useRemainingSeconds(mutation.submittedAt + MIN_TAP_INTERVAL_MS) > 0;
  const { nextStatus, cashToCollect } = order.job;
  const isOverriding = override?.body.status === nextStatus;
  const isCodeDue = order.handover?.isDue ?? false;
  const isCodeLocked = isCodeDue && order.handover.attemptsLeft === 0;
  const isEnteringCode = isCodeRequested && isCodeDue && !isCodeLocked && !isOverriding;
  // A request whose response was lost may have moved the job on, and then its error no longer applies.
  const error = mutation.variables?.status === nextStatus && mutation.error;

  const submitStatus = (body, onRefused) =>
    mutation.mutate(body, {
      onError: (refusal) => {
        if (refusal.code === "too_far_from_stop") setOverride({ body, ...refusal.details });
        onRefused?.(refusal);
      },
    });

  return (
    <>
      {isCodeLocked && <Notice tone="warning" icon="lock-closed" message={t("errors.handover_code_locked")} />}
      {error && !isOverriding && !isEnteringCode && !error.code.includes("handover_code") && (
        <ErrorNotice error={error} />
      )}
      <Button
        title={t(`driver.job.actions.${nextStatus}`, { context: order.kind })}
        price={nextStatus === "completed" ? cashToCollect : undefined}
        isLoading={mutation.isPending || isThrottled}
        isDisabled={isOffline || isCodeLocked}
        onPress={() => (isCodeDue ? setIsCodeRequested(true) : submitStatus({ status: nextStatus }))}
      />
      {isEnteringCode && (
        <HandoverCodeSheet
          kind={order.kind}
          isPending={mutation.isPending}
          error={error}
          onSubmit={(handoverCode, onRefused) => submitStatus({ status: nextStatus, handoverCode }, onRefused)}
          onClose={() => setIsCodeRequested(false)}
        />
      )}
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
