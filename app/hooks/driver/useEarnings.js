import { useQuery } from "@tanstack/react-query";

import { getEarnings, listJobEarnings } from "../../api/generated/operations";
import { usePagedQuery } from "../usePagedQuery";
import { EARNINGS_KEY } from "./driverCache";

export const useEarnings = () =>
  useQuery({ queryKey: [...EARNINGS_KEY, "summary"], queryFn: ({ signal }) => getEarnings({ signal }) });

export const useJobEarnings = () => usePagedQuery({ queryKey: [...EARNINGS_KEY, "jobs"], fetchPage: listJobEarnings });
