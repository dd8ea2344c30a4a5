import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

import { markMessagesRead } from "../../api/generated/operations";
import { useIsOffline } from "../useIsOffline";
import { cacheMessages } from "./messageCache";
import { useUnreadMessages } from "./useMessages";

const subscribeToForeground = (listener) => focusManager.subscribe(listener);
const isInForeground = () => focusManager.isFocused();

/** Marks the other party's messages as read while the calling screen is visible. */
export const useMarkMessagesRead = (orderId) => {
  const queryClient = useQueryClient();
  const unreadMessages = useUnreadMessages(orderId);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToForeground, isInForeground);
  const isOffline = useIsOffline();

  const { mutate } = useMutation({
    mutationFn: () => markMessagesRead({ orderId }),
    onSuccess: (_response, messages) => {
      const readAt = new Date().toISOString();
      const readMessages = messages.map((message) => ({ ...message, readAt }));
      cacheMessages(queryClient, orderId, readMessages);
    },
  });

  const markRead = useEffectEvent(() => mutate(unreadMessages));
  const newestUnreadId = unreadMessages[0]?.id;

  useEffect(() => {
    if (newestUnreadId && isScreenFocused && isAppActive && !isOffline) markRead();
  }, [newestUnreadId, isScreenFocused, isAppActive, isOffline]);
};
