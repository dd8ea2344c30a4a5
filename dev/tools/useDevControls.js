import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { sendRequest } from "../../app/api/client";
import { useServices } from "../../app/hooks/useServices";
import { startSession } from "../../app/stores/sessionLifecycle";
import { showToast } from "../../app/stores/toastStore";
import { formatDateTime } from "../../app/utils/dates";

const useDevQuery = (url) =>
  useQuery({ queryKey: [url], queryFn: () => sendRequest({ url }), meta: { persist: false } });

const useDevMutation = (method, url, onSuccess) =>
  useMutation({
    mutationFn: (data) => sendRequest({ method, url, data }),
    onSuccess,
    onError: (error) => showToast({ tone: "error", message: error.message }),
  }).mutate;

export const useDevControls = () => {
  const queryClient = useQueryClient();
  const { secureStore } = useServices();

  return {
    loginsQuery: useDevQuery("/dev/logins"),
    isSimulationEnabled: useDevQuery("/dev/simulation").data?.isEnabled ?? false,
    signIn: useDevMutation("post", "/dev/users", ({ token }) =>
      startSession(secureStore, { token, needsProfileSetup: false }),
    ),
    setSimulation: useDevMutation("put", "/dev/simulation", (state) =>
      queryClient.setQueryData(["/dev/simulation"], state),
    ),
    advanceClock: useDevMutation("post", "/dev/clock", ({ now }) => {
      showToast({ message: `Server time: ${formatDateTime(now)}` });
      queryClient.invalidateQueries();
    }),
  };
};
