import { useQuery } from "@tanstack/react-query";

import { getSupportSubject } from "../../api/generated/operations";
import { SUPPORT_KEY } from "./ticketCache";

export const useSupportSubject = (subjectId) =>
  useQuery({
    queryKey: [...SUPPORT_KEY, "subject", subjectId],
    queryFn: ({ signal }) => getSupportSubject({ subjectId, signal }),
    enabled: Boolean(subjectId),
    meta: { persist: false },
  });
