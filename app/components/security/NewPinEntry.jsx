import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { triggerHaptic } from "../../utils/haptics";
import { isWeakPin } from "../../utils/pin";
import { Button } from "../ui";
import PinHeading from "./PinHeading";
import PinPad from "./PinPad";

/** Asks for a new PIN twice, then calls `onSubmit(pin)`. If that rejects, it shows the error and starts again. */
const NewPinEntry = ({ title, isCompact, onSubmit, onCancel }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [firstPin, setFirstPin] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const isConfirming = firstPin !== null;

  const restartEntry = (message) => {
    triggerHaptic("error");
    setFirstPin(null);
    setErrorMessage(message);
  };

  const handleFirstPin = (pin) => {
    if (isWeakPin(pin)) restartEntry(t("errors.weak_pin"));
    else setFirstPin(pin);
  };

  const handleConfirmation = async (pin) => {
    if (pin !== firstPin) {
      restartEntry(t("auth.pin.mismatch"));
      return;
    }
    try {
      await onSubmit(pin);
    } catch (error) {
      restartEntry(getErrorMessage(error));
    }
  };

  const handleComplete = (pin) => {
    setErrorMessage(null);
    return isConfirming ? handleConfirmation(pin) : handleFirstPin(pin);
  };

  return (
    <>
      <PinHeading
        title={isConfirming ? t("auth.pin.confirmTitle") : (title ?? t("auth.pin.title"))}
        message={isConfirming ? t("auth.pin.confirmMessage") : t("auth.pin.message")}
        isCompact={isCompact}
      />
      <PinPad
        error={errorMessage}
        hint={t(isConfirming ? "auth.pin.confirmHint" : "auth.pin.hint")}
        onComplete={handleComplete}
      />
      {onCancel && <Button variant="link" title={t("common.cancel")} onPress={onCancel} />}
    </>
  );
};

export default NewPinEntry;
