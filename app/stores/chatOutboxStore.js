import { createUserStore } from "./createUserStore";

/** Messages that the server has not confirmed, newest first: `{clientId, orderId, text, sentAt, isFailed}`. */
export const useChatOutboxStore = createUserStore(() => ({ messages: [] }), {
  name: "chatOutbox",
  // No request survives a restart, so a stored message is a failed one.
  partialize: ({ messages }) => ({ messages: messages.map((message) => ({ ...message, isFailed: true })) }),
});

const updateOutbox = (update) => useChatOutboxStore.setState(({ messages }) => ({ messages: update(messages) }));

/** Adds `message` as the newest pending one, replacing an earlier attempt with the same `clientId`. */
export const queueOutboxMessage = (message) =>
  updateOutbox((messages) => [
    { ...message, isFailed: false },
    ...messages.filter(({ clientId }) => clientId !== message.clientId),
  ]);

export const markOutboxMessageFailed = (clientId) =>
  updateOutbox((messages) =>
    messages.map((message) => (message.clientId === clientId ? { ...message, isFailed: true } : message)),
  );

export const removeOutboxMessages = (clientIds) =>
  updateOutbox((messages) => messages.filter(({ clientId }) => !clientIds.includes(clientId)));
