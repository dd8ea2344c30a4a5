import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

const REFRESH_MARGIN_SECONDS = 30;

// A ride quote has an option per vehicle; a courier or food quote is itself the only option.
const toOptionList = (quote) => (quote.options ? quote : { options: [quote] });

const getRefreshIntervalMs = ({ state }) =>
  state.data ? (state.data.options[0].expiresInSeconds - REFRESH_MARGIN_SECONDS) * 1000 : false;

/**
 * Queries a quote and replaces it shortly before it expires. A quote is usable once, so none outlives its screen.
 *
 * `options` is undefined until the prices match `queryKey`. `data` keeps the previous quote meanwhile, so that the
 * route stays on the map.
 */
export const useQuote = ({ queryKey, fetchQuote, isEnabled = true }) => {
  const query = useQuery({
    queryKey: ["quote", ...queryKey],
    queryFn: isEnabled ? ({ signal }) => fetchQuote(signal).then(toOptionList) : skipToken,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    refetchInterval: getRefreshIntervalMs,
    gcTime: 0,
    meta: { persist: false },
  });

  return { ...query, options: query.isPlaceholderData ? undefined : query.data?.options };
};
