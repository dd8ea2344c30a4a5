import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { triggerHaptic } from "../../utils/haptics";
import PinHeading from "./PinHeading";
import PinPad from "./PinPad";

/** Asks for a new PIN twice, then calls `onSubmit(pin)`. If that rejects, it shows the error and starts again. */
const NewPinEntry = ({ title, initialError = null, isCompact, onSubmit }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [firstPin, setFirstPin] = useState(null);
  const [errorMessage, setErrorMessage] = useState(initialError && getErrorMessage(initialError));
  const isConfirming = firstPin !== null;

  const restart = (message) => {
    triggerHaptic("error");
    setFirstPin(null);
    setErrorMessage(message);
  };

  const handleComplete = async (pin) => {
    setErrorMessage(null);
    if (!isConfirming) return setFirstPin(pin);
    if (pin !== firstPin) return restart(t("auth.pin.mismatch"));
    try {
      return await onSubmit(pin);
    } catch (error) {
      return restart(getErrorMessage(error));
    }
  };

  return (
    <>
      <PinHeading
        title={isConfirming ? t("auth.pin.confirmTitle") : (title ?? t("auth.pin.title"))}
        message={isConfirming ? t("auth.pin.confirmMessage") : t("auth.pin.message")}
        isCompact={isCompact}
      />
      <PinPad error={errorMessage} onComplete={handleComplete} />
    </>
  );
};

export default NewPinEntry;
