import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createTicket } from "../../api/generated/operations";
import { triggerHaptic } from "../../utils/haptics";
import { useIdempotentMutation } from "../useIdempotentMutation";
import { cacheTicket } from "./ticketCache";

/** A new report. Field errors appear after the first `sendReport()`, and `ticketId` is set once the server has it. */
export const useProblemForm = (subjectId) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [reason, setReason] = useState(null);
  const [text, setText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [ticketId, setTicketId] = useState(null);
  const hasText = text.trim() !== "";

  const submission = useIdempotentMutation({
    scope: `report:${subjectId}`,
    mutationFn: (body, idempotencyKey) => createTicket({ body, idempotencyKey }),
    onSuccess: (ticket) => {
      triggerHaptic("success");
      cacheTicket(queryClient, ticket);
      setTicketId(ticket.id);
    },
  });

  const sendReport = () => {
    setHasSubmitted(true);
    if (reason && hasText) submission.submitRequest({ subjectId, reason, text: text.trim() });
  };

  return {
    reason,
    setReason,
    text,
    setText,
    hasText,
    submission,
    sendReport,
    ticketId,
    errors: {
      reason: hasSubmitted && !reason ? t("help.report.reasonRequired") : undefined,
      text: hasSubmitted && !hasText ? t("help.report.textRequired") : undefined,
    },
  };
};
