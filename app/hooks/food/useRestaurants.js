import { listRestaurants } from "../../api/generated/operations";
import { useDebouncedValue } from "../useDebouncedValue";
import { usePagedQuery } from "../usePagedQuery";

export const useRestaurants = ({ address, searchText, cuisine }) => {
  const query = useDebouncedValue(searchText.trim());
  const filters = { lat: address?.lat, lng: address?.lng, query: query || undefined, cuisine: cuisine ?? undefined };

  return usePagedQuery({
    queryKey: ["restaurants", filters],
    fetchPage: (page) => listRestaurants({ ...filters, ...page }),
    enabled: Boolean(address),
    meta: { persist: !query && !cuisine },
  });
};
