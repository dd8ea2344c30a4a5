import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal } from "../../api/ApiError";
import { useRequestCode } from "../../hooks/auth/useRequestCode";
import { useResetPin } from "../../hooks/security/usePinRequests";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useCodeRequestStore } from "../../stores/codeRequestStore";
import { formatPhoneNumber } from "../../utils/phone";
import ResendCodeRow from "../auth/ResendCodeRow";
import { Button, CodeBoxes } from "../ui";
import PinHeading from "./PinHeading";

const CODE_LENGTH = 6;

/** Sends an SMS code to `phone`, and replaces the PIN with `pin` once the user enters it. */
const PinResetCodeEntry = ({ phone, pin, isCompact, onReset, onPinRefused }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const resetPin = useResetPin();
  const { resendAt, resendDelaySeconds } = useCodeRequestStore();
  const [code, setCode] = useState("");
  const error = resetPin.error ?? requestCode.error;

  const sendFirstCode = useEffectEvent(() => requestCode.mutate(phone));
  useEffect(() => sendFirstCode(), []);

  const resendCode = () => {
    resetPin.reset();
    requestCode.mutate(phone);
  };

  const handleError = (refusal) => {
    if (refusal.code === "weak_pin") onPinRefused(refusal);
    else if (isRefusal(refusal)) setCode("");
  };

  const submitCode = (completeCode) =>
    resetPin.mutate({ code: completeCode, pin }, { onSuccess: onReset, onError: handleError });

  return (
    <>
      <PinHeading
        illustration="envelope"
        title={t("auth.code.title")}
        message={`${t("auth.code.message")}\n${formatPhoneNumber(phone)}`}
        isCompact={isCompact}
      />
      <CodeBoxes
        label={t("auth.code.label")}
        length={CODE_LENGTH}
        value={code}
        error={error && getErrorMessage(error)}
        onChangeText={setCode}
        onComplete={submitCode}
        autoFocus
      />
      <ResendCodeRow
        resendAt={resendAt}
        resendDelaySeconds={resendDelaySeconds}
        isPending={requestCode.isPending}
        onResendPress={resendCode}
      />
      <Button
        title={t("auth.code.submit")}
        isLoading={resetPin.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
    </>
  );
};

export default PinResetCodeEntry;
