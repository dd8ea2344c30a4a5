import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, AppState, Keyboard } from "react-native";

import { isRefusal } from "../../api/ApiError";
import { acceptOffer, declineOffer, getOffer } from "../../api/generated/operations";
import { showToast } from "../../stores/toastStore";
import { isPushRegistered } from "../notifications/usePushRegistration";
import { useErrorMessage } from "../useErrorMessage";
import { useServices } from "../useServices";
import { useSingleMutation } from "../useSingleMutation";
import { addOfferDeadline, applyJobUpdate, closeOffer, OFFER_KEY, refetchDriver } from "./driverCache";

/** Returns the open offer with its `deadlineMs`, or null. It is read again after each reconnect. */
export const useOffer = (driver) => {
  const isAvailable = driver.online && !driver.activeJob;
  const { data } = useQuery({
    queryKey: OFFER_KEY,
    queryFn: async ({ signal }) => addOfferDeadline((await getOffer({ signal })).offer),
    enabled: isAvailable,
    meta: { persist: false },
  });
  return (isAvailable && data) || null;
};

/**
 * Announces an offer once to screen readers. In the background the server's push rings, so a local notification is
 * shown only on a device without a registered push token.
 */
export const useOfferAnnouncement = ({ id, fare, pickup }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { push } = useServices();
  const title = t("driver.offer.title", { fare });
  const body = t("driver.offer.notification", { pickup: pickup.text });

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    if (AppState.currentState !== "active" && !isPushRegistered(queryClient)) {
      push.showLocalNotification({ title, body, channel: "offers", screen: "DriverMode" });
    }
  }, [id, title, body, push, queryClient]);
};

/** `acceptance` is a mutation. After a lost response it can be repeated, and the job is looked up meanwhile. */
export const useOfferAnswers = (offerId) => {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();

  const acceptance = useSingleMutation({
    mutationFn: () => acceptOffer({ offerId }),
    onSuccess: (order) => {
      applyJobUpdate(queryClient, order);
      closeOffer(queryClient, offerId);
    },
    onError: (error) => {
      refetchDriver(queryClient);
      if (!isRefusal(error)) return;
      closeOffer(queryClient, offerId);
      showToast({ tone: "warning", message: getErrorMessage(error) });
    },
  });

  // An offer whose refusal does not arrive expires on the server, with the same result.
  const declineOpenOffer = () => {
    closeOffer(queryClient, offerId);
    Promise.allSettled([declineOffer({ offerId })]);
  };

  return { acceptance, declineOpenOffer };
};
