import { useQuery } from "@tanstack/react-query";

import { useServices } from "../useServices";
import { usePushPermission } from "./usePushPermission";

const REGISTRATION_KEY = ["pushRegistration"];

export const isPushRegistered = (queryClient) => queryClient.getQueryData(REGISTRATION_KEY) === true;

/** As a query, the registration repeats after a failure and after each reconnect, which also reports a new token. */
export const usePushRegistration = () => {
  const { push } = useServices();
  const permission = usePushPermission();

  const registerDevice = async () => {
    await push.register(await push.getToken());
    return true;
  };

  useQuery({
    queryKey: REGISTRATION_KEY,
    queryFn: registerDevice,
    enabled: permission === "granted",
    meta: { persist: false },
  });
};
