import { useTranslation } from "react-i18next";

import { useCancelOrder } from "../../hooks/tracking/useCancelOrder";
import ReasonSheet from "../orders/ReasonSheet";

const SEARCH_REASONS = ["tooSlow", "wrongDetails", "changedPlans", "other"];
const DRIVER_REASONS = ["driverNotMoving", "driverAsked"];

const CancelOrderSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const cancellation = useCancelOrder(order.id);

  return (
    <ReasonSheet
      keyPrefix="tracking.cancel"
      message={t(`tracking.cancel.${order.paymentMethod}`, { total: order.total })}
      reasons={order.driver ? [...DRIVER_REASONS, ...SEARCH_REASONS] : SEARCH_REASONS}
      isPending={cancellation.isPending}
      error={cancellation.error}
      onConfirm={({ text }) => cancellation.mutate(text)}
      onClose={onClose}
    />
  );
};

export default CancelOrderSheet;
