import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { colors } from "../../constants/theme";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { triggerHaptic } from "../../utils/haptics";
import { CodeBoxes } from "../ui";
import StepHeading from "./StepHeading";

/** Asks for a new PIN twice, then calls `onSubmit(pin)`. `error` is the server's refusal of the last submission. */
const NewPinForm = ({ onSubmit, isPending, error }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [digits, setDigits] = useState("");
  const [firstPin, setFirstPin] = useState(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const isConfirming = firstPin !== null || isPending;

  const handleComplete = (pin) => {
    setDigits("");
    setFirstPin(firstPin === null ? pin : null);
    setIsMismatch(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) onSubmit(pin);
    else if (firstPin !== null) triggerHaptic("error");
  };

  const errorMessage = isMismatch ? t("auth.pin.mismatch") : error && getErrorMessage(error);

  return (
    <>
      <StepHeading illustration="lock" title={isConfirming ? t("auth.pin.confirmTitle") : t("auth.pin.title")}>
        {isConfirming ? t("auth.pin.confirmMessage") : t("auth.pin.message")}
      </StepHeading>
      <CodeBoxes
        label={isConfirming ? t("auth.pin.confirmLabel") : t("auth.pin.label")}
        value={digits}
        onChangeText={isPending ? () => {} : setDigits}
        onComplete={isPending ? undefined : handleComplete}
        error={!isConfirming && digits === "" ? errorMessage : null}
        isSecure
        autoFocus
      />
      {isPending && <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} />}
    </>
  );
};

export default NewPinForm;
