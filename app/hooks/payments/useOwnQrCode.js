import { useQuery } from "@tanstack/react-query";

import { getOwnQrCode } from "../../api/generated/operations";

export const useOwnQrCode = () => useQuery({ queryKey: ["ownQrCode"], queryFn: getOwnQrCode });
