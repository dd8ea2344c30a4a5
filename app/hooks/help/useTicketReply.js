import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { sendTicketMessage } from "../../api/generated/operations";
import { useIdempotentMutation } from "../useIdempotentMutation";
import { cacheTicket } from "./ticketCache";

/** The user's next message. The text stays until the server has it. */
export const useTicketReply = (ticketId) => {
  const queryClient = useQueryClient();
  const [text, setText] = useState("");
  const submission = useIdempotentMutation({
    scope: `ticket:${ticketId}`,
    mutationFn: (body, idempotencyKey) => sendTicketMessage({ ticketId, body, idempotencyKey }),
    onSuccess: (ticket) => {
      cacheTicket(queryClient, ticket);
      setText("");
    },
  });

  return {
    text,
    setText,
    hasText: text.trim() !== "",
    submission,
    sendReply: () => submission.submitRequest({ text: text.trim() }),
  };
};
