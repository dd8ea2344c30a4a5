import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { searchPlaces } from "../../api/generated/operations";
import { useDebouncedValue } from "../useDebouncedValue";

const MIN_QUERY_LENGTH = 2;
const SEARCH_STALE_MS = 5 * 60_000;

/** Searches for `text` after a pause in typing, ranking places near `origin` first. */
export const usePlaceSearch = (text, origin) => {
  const trimmedText = text.trim();
  const query = useDebouncedValue(trimmedText);
  const parameters = { query, lat: origin?.lat, lng: origin?.lng };

  const searchQuery = useQuery({
    queryKey: ["placeSearch", parameters],
    queryFn: ({ signal }) => searchPlaces({ ...parameters, signal }),
    enabled: query.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: SEARCH_STALE_MS,
    gcTime: SEARCH_STALE_MS,
    meta: { persist: false },
  });

  return { searchQuery, isSearching: trimmedText.length >= MIN_QUERY_LENGTH };
};
