import { useQuery, useQueryClient } from "@tanstack/react-query";

import { listMessages } from "../../api/generated/operations";
import { useCurrentUser } from "../auth/useCurrentUser";
import { cacheMessages, getMessagesKey } from "./messageCache";

const PAGE_SIZE = 100;

// A chat lasts for one job, so its whole history is small.
const fetchAllMessages = async ({ orderId, cursor, signal }) => {
  const { items, nextCursor } = await listMessages({ orderId, cursor, limit: PAGE_SIZE, signal });
  return nextCursor ? [...items, ...(await fetchAllMessages({ orderId, cursor: nextCursor, signal }))] : items;
};

export const useMessages = (orderId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getMessagesKey(orderId),
    queryFn: async ({ signal }) => cacheMessages(queryClient, orderId, await fetchAllMessages({ orderId, signal })),
  });
};

export const useUnreadMessages = (orderId) => {
  const { data: user } = useCurrentUser();
  const { data: messages = [] } = useMessages(orderId);
  return user ? messages.filter(({ senderId, readAt }) => senderId !== user.id && !readAt) : [];
};
