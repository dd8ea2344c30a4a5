import { useInfiniteQuery } from "@tanstack/react-query";

const selectItems = (data) => data.pages.flatMap((page) => page.items);

/**
 * Reads an `{ items, nextCursor }` list through `fetchPage({ cursor, signal })`.
 * `data` is the items of all loaded pages.
 */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });
