import { useQuery } from "@tanstack/react-query";

import { getTransferLimits } from "../../api/generated/operations";
import { WALLET_KEY } from "../wallet/useWallet";

export const useTransferLimits = () =>
  useQuery({ queryKey: [...WALLET_KEY, "transferLimits"], queryFn: getTransferLimits }).data;
