export const SUPPORT_KEY = ["support"];
export const TICKETS_KEY = [...SUPPORT_KEY, "tickets"];

export const getTicketKey = (ticketId) => [...SUPPORT_KEY, "ticket", ticketId];

export const cacheTicket = (queryClient, ticket) => {
  queryClient.setQueryData(getTicketKey(ticket.id), ticket);
  // A response that was recovered after a lost connection can be older than the ticket.
  queryClient.invalidateQueries({ queryKey: SUPPORT_KEY });
};
