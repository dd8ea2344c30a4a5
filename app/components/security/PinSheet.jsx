import { useState } from "react";

import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useSetPin } from "../../hooks/auth/useSetPin";
import { ModalSheet } from "../ui";
import NewPinEntry from "./NewPinEntry";
import PinEntry from "./PinEntry";
import PinReset from "./PinReset";

/** The steps without their sheet, for a caller that is itself a sheet. */
export const PinSheetContent = ({ prompt, summary }) => {
  const user = useCurrentUser().data;
  const setPin = useSetPin();
  const [chosenStep, setChosenStep] = useState(null);
  const step = chosenStep ?? (user?.hasPin === false ? "create" : "enter");

  const createPin = async (pin) => {
    // Saving the PIN sets hasPin, which would otherwise replace this step while the action runs.
    setChosenStep("create");
    await setPin.mutateAsync({ pin, currentPin: pin });
    await prompt.authorizeAction({ pin });
  };

  if (step === "create") return <NewPinEntry isCompact onSubmit={createPin} />;
  if (step === "reset") return <PinReset isCompact onDone={prompt.closePrompt} onCancel={() => setChosenStep(null)} />;
  return <PinEntry isCompact prompt={prompt} message={summary} onForgotPress={() => setChosenStep("reset")} />;
};

/**
 * `prompt` is the `pinPrompt` of usePinPayment, or any `{ isOpen, authorizeAction, closePrompt }`. `summary` names the
 * action. A user without a PIN creates one here, and the action then continues.
 */
const PinSheet = ({ prompt, summary }) => (
  <ModalSheet isVisible={prompt.isOpen} isDismissible={!prompt.isPending} onClose={prompt.closePrompt}>
    <PinSheetContent prompt={prompt} summary={summary} />
  </ModalSheet>
);

export default PinSheet;
