import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getTicket, listTickets, markTicketRead } from "../../api/generated/operations";
import { usePagedQuery } from "../usePagedQuery";
import { getTicketKey, TICKETS_KEY } from "./ticketCache";

export const useTickets = () =>
  usePagedQuery({ queryKey: TICKETS_KEY, fetchPage: ({ cursor, signal }) => listTickets({ cursor, signal }) });

/** Loads a ticket for display, and marks its replies as read. */
export const useTicket = (ticketId) => {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getTicketKey(ticketId),
    queryFn: ({ signal }) => getTicket({ ticketId, signal }),
    staleTime: 0,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: () => markTicketRead({ ticketId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TICKETS_KEY }),
  });
  const unreadReplyTime = query.data?.hasUnreadReply && query.data.updatedAt;

  useEffect(() => {
    if (unreadReplyTime) markRead();
  }, [unreadReplyTime, markRead]);

  return query;
};
