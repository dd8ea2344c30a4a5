import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { cancelDeletion, getDeletionStatus, requestDeletion } from "../../api/generated/operations";
import { confirmAction, showDialog } from "../../stores/dialogStore";
import { endSession } from "../../stores/sessionLifecycle";
import { showToast } from "../../stores/toastStore";
import { CURRENT_USER_KEY } from "../auth/useCurrentUser";
import { useErrorMessage } from "../useErrorMessage";
import { useServices } from "../useServices";
import { useSingleMutation } from "../useSingleMutation";
import { WALLET_KEY } from "../wallet/useWallet";

// Below the wallet's key, because every payment can add or remove a blocker.
export const DELETION_STATUS_KEY = [...WALLET_KEY, "deletionStatus"];

export const useDeletionStatus = () =>
  useQuery({ queryKey: DELETION_STATUS_KEY, queryFn: getDeletionStatus, staleTime: 0, meta: { persist: false } });

/** `confirmRequest(status)` asks once more, sends the request and signs out. */
export const useDeletionRequest = () => {
  const { t } = useTranslation();
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();

  const mutation = useSingleMutation({
    mutationFn: ({ forfeitAmount }) => requestDeletion({ body: { forfeitAmount } }),
    onSuccess: async (_response, { gracePeriodDays }) => {
      await endSession(secureStore);
      showDialog({
        illustration: "wave",
        title: t("account.deletion.requested.title"),
        message: t("account.deletion.requested.message", { days: gracePeriodDays }),
      });
    },
    onError: (error) => {
      queryClient.invalidateQueries({ queryKey: DELETION_STATUS_KEY });
      showDialog({ tone: "error", title: t("account.deletion.failed"), message: getErrorMessage(error) });
    },
  });

  const confirmRequest = async (status) => {
    const isConfirmed = await confirmAction({
      illustration: "wastebasket",
      title: t("account.deletion.confirm.title"),
      message: t("account.deletion.confirm.message", { days: status.gracePeriodDays }),
      confirmTitle: t("account.deletion.confirm.action"),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(status);
  };

  return { confirmRequest, isPending: mutation.isPending };
};

export const useDeletionCancellation = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useSingleMutation({
    mutationFn: () => cancelDeletion(),
    onSuccess: () => {
      queryClient.setQueryData(CURRENT_USER_KEY, (user) => ({ ...user, deletionRequestedAt: null }));
      showToast({ tone: "success", message: t("account.deletion.cancelled") });
    },
  });
};
