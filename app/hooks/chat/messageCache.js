import { removeOutboxMessages } from "../../stores/chatOutboxStore";

export const getMessagesKey = (orderId) => ["chat", orderId];

/**
 * Merges `newMessages` into the order's cached messages and returns all of them, newest first. A message is never
 * deleted and never becomes unread again, so responses and events may arrive in any order.
 */
export const cacheMessages = (queryClient, orderId, newMessages) => {
  const messages = queryClient.setQueryData(getMessagesKey(orderId), (cachedMessages = []) => {
    const messagesById = new Map(cachedMessages.map((message) => [message.id, message]));
    for (const message of newMessages) {
      if (!messagesById.get(message.id)?.readAt) messagesById.set(message.id, message);
    }
    return [...messagesById.values()].sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt));
  });
  removeOutboxMessages(newMessages.map(({ clientId }) => clientId));
  return messages;
};
