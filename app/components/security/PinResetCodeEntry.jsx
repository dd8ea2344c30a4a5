import { useEffect, useEffectEvent } from "react";

import { useCodeForm } from "../../hooks/auth/useCodeForm";
import { useResetPin } from "../../hooks/security/usePinRequests";
import CodeFields from "../auth/CodeFields";
import { Button } from "../ui";

/** Sends an SMS code to `phone`, and replaces the PIN with `pin` once the user enters it. */
const PinResetCodeEntry = ({ phone, pin, isCompact, onReset }) => {
  const form = useCodeForm({ phone, verification: useResetPin(), fields: { pin }, onVerified: onReset });

  const sendFirstCode = useEffectEvent(() => form.sendCode());
  useEffect(() => sendFirstCode(), []);

  return (
    <>
      <CodeFields phone={phone} form={form} isCompact={isCompact} />
      <Button {...form.submitButtonProps} />
    </>
  );
};

export default PinResetCodeEntry;
