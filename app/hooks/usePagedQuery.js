import { useInfiniteQuery } from "@tanstack/react-query";

const selectItems = (data) => data.pages.flatMap((page) => page.items);

/**
 * Reads an `{ items, nextCursor }` list through `fetchPage({ cursor, signal })`.
 * `data` is the items of all loaded pages, and `loadMore` suits a list's onEndReached.
 */
export const usePagedQuery = ({ fetchPage, ...options }) => {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };

  return { ...query, loadMore };
};
