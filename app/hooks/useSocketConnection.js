import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getProfile } from "../api/generated/operations";
import { socket } from "../api/socket";
import { useSessionStore } from "../stores/sessionStore";
import { SOCKET_HANDLERS } from "./socketHandlers";
import { useServices } from "./useServices";

/** Keeps the socket open while a user is signed in, and passes each event to the features' handlers. */
export const useSocketConnection = () => {
  const queryClient = useQueryClient();
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.session?.token);

  useEffect(() => {
    if (!token) return undefined;
    return socket.startClient({
      url: `${apiUrl.replace(/^http/, "ws")}/ws`,
      token,
      onEvent: (type, data) => SOCKET_HANDLERS.forEach((handlers) => handlers[type]?.(data, { queryClient })),
      onSubscribed: () => queryClient.invalidateQueries(),
      // The server also sends 4401 when a slow network delays the auth message, so only an HTTP 401 signs out.
      onUnauthorized: () => Promise.allSettled([getProfile()]),
    });
  }, [apiUrl, queryClient, token]);
};
