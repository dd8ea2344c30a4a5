import i18n from "../../locales";
import { showToast } from "../../stores/toastStore";
import { triggerHaptic } from "../../utils/haptics";

export default {
  "transfer:received": (transfer) => {
    triggerHaptic("success");
    showToast({ tone: "success", message: i18n.t("payments.transfer.received", transfer) });
  },
};
