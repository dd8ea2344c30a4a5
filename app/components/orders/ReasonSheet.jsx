import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, ModalSheet, OptionRow, Text, TextField } from "../ui";

const MAX_REASON_LENGTH = 200;

/**
 * Asks for one of `reasons`, of which "other" takes free text. The texts are `title`, `confirm` and `reasons.<reason>`
 * under `keyPrefix`. `onConfirm` receives `{reason, text}`, both null when no reason was chosen.
 */
const ReasonSheet = ({ keyPrefix, message, reasons, isReasonRequired, isPending, error, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState(null);
  const [otherText, setOtherText] = useState("");

  const handleConfirmPress = () => {
    const typedText = selectedReason === "other" && otherText.trim();
    onConfirm({
      reason: selectedReason,
      text: typedText || (selectedReason && t(`${keyPrefix}.reasons.${selectedReason}`)),
    });
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        title={t(`${keyPrefix}.confirm`)}
        isLoading={isPending}
        isDisabled={isReasonRequired && !selectedReason}
        onPress={handleConfirmPress}
      />
    </>
  );

  return (
    <ModalSheet isVisible title={t(`${keyPrefix}.title`)} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {reasons.map((reason) => (
        <OptionRow
          key={reason}
          title={t(`${keyPrefix}.reasons.${reason}`)}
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

export default ReasonSheet;
