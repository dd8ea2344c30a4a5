import { useQuery } from "@tanstack/react-query";

import { getMe } from "../../api/generated/operations";

export const CURRENT_USER_KEY = ["me"];

export const useCurrentUser = () => useQuery({ queryKey: CURRENT_USER_KEY, queryFn: getMe });
