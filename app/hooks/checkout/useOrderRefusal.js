import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showDialog } from "../../stores/dialogStore";
import { triggerHaptic } from "../../utils/haptics";
import { formatRupiah } from "../../utils/money";
import { useErrorMessage } from "../useErrorMessage";
import { openTracking } from "./openTracking";

const UNAVAILABLE_WALLET_CODES = ["wallet_frozen", "wallet_suspended"];

/** Returns a function that explains why an order was not created, and offers the fix where there is one. */
export const useOrderRefusal = ({ onPayCash, onRemovePromo }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();

  const describeRefusal = ({ code, details }) => {
    if (code === "insufficient_balance") {
      return {
        illustration: "purse",
        title: t("checkout.insufficientBalance"),
        message: t("checkout.topUpOrPayCash", { amount: formatRupiah(details.missingAmount) }),
        confirmTitle: t("common.topUp"),
        applyFix: () => navigation.navigate("TopUp", { amount: details.missingAmount }),
      };
    }
    if (UNAVAILABLE_WALLET_CODES.includes(code)) {
      return { confirmTitle: t("checkout.payCash"), applyFix: onPayCash };
    }
    if (code?.startsWith("promo_")) {
      return { title: t("checkout.promoRefused"), confirmTitle: t("checkout.removePromo"), applyFix: onRemovePromo };
    }
    if (code === "active_ride_exists") {
      const applyFix = () => openTracking(navigation, details.orderId);
      return { confirmTitle: t("checkout.viewActiveRide"), applyFix };
    }
    if (code === "quote_expired") return { tone: "info", title: t("checkout.priceUpdated") };
    if (code === "outcome_unknown") return { title: t("checkout.outcomeUnknown") };
    return {};
  };

  return async (error) => {
    const { applyFix, ...dialog } = describeRefusal(error);
    triggerHaptic("warning");
    const isConfirmed = await showDialog({
      tone: "warning",
      title: t("checkout.orderRefused"),
      message: getErrorMessage(error),
      cancelTitle: applyFix && t("common.cancel"),
      ...dialog,
    });
    if (isConfirmed) applyFix?.();
  };
};
