import i18n from "../../locales";
import { CURRENT_USER_KEY } from "../auth/useCurrentUser";
import { announceOrderEvent } from "../orders/announceOrderEvent";
import { cacheMessages, getMessagesKey } from "./messageCache";

const MAX_PREVIEW_LENGTH = 80;

const formatPreview = (text) => {
  const characters = [...text.replace(/\s+/g, " ")];
  return characters.slice(0, MAX_PREVIEW_LENGTH).join("") + (characters.length > MAX_PREVIEW_LENGTH ? "…" : "");
};

const isOwnMessage = (queryClient, message) => message.senderId === queryClient.getQueryData(CURRENT_USER_KEY)?.id;

const handleMessage = (message, { queryClient }) => {
  const { orderId } = message;
  cacheMessages(queryClient, orderId, [message]);
  if (isOwnMessage(queryClient, message)) return;
  const announcement = i18n.t("chat.newMessage", { text: formatPreview(message.text) });
  announceOrderEvent({ routeName: "Chat", orderId, message: announcement });
};

const handleReadReceipt = ({ orderId, readAt }, { queryClient }) => {
  const readMessages = (queryClient.getQueryData(getMessagesKey(orderId)) ?? [])
    .filter((message) => isOwnMessage(queryClient, message) && Date.parse(message.sentAt) <= Date.parse(readAt))
    .map((message) => ({ ...message, readAt }));
  cacheMessages(queryClient, orderId, readMessages);
};

export default { "chat:message": handleMessage, "chat:read": handleReadReceipt };
