import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { triggerHaptic } from "../../utils/haptics";
import { Button, CodeBoxes, ModalSheet, Text } from "../ui";

const CODE_LENGTH = 4;

/** Where the driver enters the code. `onSubmit(code, onRefused)` sends it. */
const HandoverCodeSheet = ({ kind, error, isPending, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState("");
  const title = t("safety.code.title", { context: kind });

  const handleRefusal = (refusal) => {
    if (refusal.code !== "wrong_handover_code") return;
    triggerHaptic("error");
    setCode("");
  };

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button
          title={t("common.continue")}
          isLoading={isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => onSubmit(code, handleRefusal)}
        />
      }
    >
      <Text color="textSecondary">{t("safety.code.ask", { context: kind })}</Text>
      <CodeBoxes
        autoFocus
        autoComplete="off"
        label={title}
        length={CODE_LENGTH}
        value={code}
        onChangeText={setCode}
        error={error ? getErrorMessage(error) : undefined}
      />
    </ModalSheet>
  );
};

export default HandoverCodeSheet;
