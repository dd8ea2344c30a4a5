import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { isRefusal } from "../../api/ApiError";
import { sendMessage } from "../../api/generated/operations";
import { markOutboxMessageFailed, queueOutboxMessage, useChatOutboxStore } from "../../stores/chatOutboxStore";
import { showToast } from "../../stores/toastStore";
import { getOrderKey } from "../orders/orderCache";
import { useErrorMessage } from "../useErrorMessage";
import { cacheMessages } from "./messageCache";

/**
 * The order's unconfirmed messages. `resendMessage` keeps a message's `clientId`, so the server stores it at most once.
 */
export const useOutbox = (orderId) => {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const allMessages = useChatOutboxStore((state) => state.messages);

  const { mutate } = useMutation({
    // Mutations of one scope run in sequence, which keeps the messages in the order in which they were typed.
    scope: { id: `chat:${orderId}` },
    mutationFn: ({ clientId, text }) => sendMessage({ orderId, body: { clientId, text } }),
    onSuccess: (message) => cacheMessages(queryClient, orderId, [message]),
    onError: (error, { clientId }) => {
      markOutboxMessageFailed(clientId);
      if (!isRefusal(error)) return;
      showToast({ tone: "error", message: getErrorMessage(error) });
      queryClient.invalidateQueries({ queryKey: getOrderKey(orderId) });
    },
  });

  const resendMessage = ({ clientId, text }) => {
    queueOutboxMessage({ clientId, orderId, text, sentAt: new Date().toISOString() });
    mutate({ clientId, text });
  };

  return {
    messages: allMessages.filter((message) => message.orderId === orderId),
    sendText: (text) => resendMessage({ clientId: randomUUID(), text }),
    resendMessage,
  };
};
