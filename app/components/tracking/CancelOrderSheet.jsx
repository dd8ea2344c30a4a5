import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCancelOrder } from "../../hooks/tracking/useCancelOrder";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Button, ModalSheet, Notice, OptionRow, Text, TextField } from "../ui";

const MAX_REASON_LENGTH = 200;
const SEARCH_REASONS = ["tooSlow", "wrongDetails", "changedPlans", "other"];
const DRIVER_REASONS = ["driverNotMoving", "driverAsked"];

const CancelOrderSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const cancellation = useCancelOrder(order.id);
  const [selectedReason, setSelectedReason] = useState(null);
  const [otherText, setOtherText] = useState("");
  const reasons = order.driver ? [...DRIVER_REASONS, ...SEARCH_REASONS] : SEARCH_REASONS;

  const handleConfirmPress = () => {
    const typedReason = selectedReason === "other" && otherText.trim();
    cancellation.mutate(typedReason || (selectedReason && t(`tracking.cancel.reasons.${selectedReason}`)));
  };

  const footer = (
    <>
      {cancellation.error && <Notice tone="error" message={getErrorMessage(cancellation.error)} />}
      <Button title={t("tracking.cancel.confirm")} isLoading={cancellation.isPending} onPress={handleConfirmPress} />
    </>
  );

  return (
    <ModalSheet isVisible title={t("tracking.cancel.title")} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{t(`tracking.cancel.${order.paymentMethod}`, { total: order.total })}</Text>
      {reasons.map((reason) => (
        <OptionRow
          key={reason}
          title={t(`tracking.cancel.reasons.${reason}`)}
          isSelected={reason === selectedReason}
          onPress={() => setSelectedReason(reason)}
        />
      ))}
      {selectedReason === "other" && (
        <TextField
          autoFocus
          label={t("tracking.cancel.otherLabel")}
          value={otherText}
          onChangeText={setOtherText}
          maxLength={MAX_REASON_LENGTH}
          enterKeyHint="done"
        />
      )}
    </ModalSheet>
  );
};

export default CancelOrderSheet;
