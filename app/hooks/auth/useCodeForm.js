import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal } from "../../api/ApiError";
import { useCodeRequestStore } from "../../stores/codeRequestStore";
import { showToast } from "../../stores/toastStore";
import { triggerHaptic } from "../../utils/haptics";
import { useRequestCode } from "./useRequestCode";

export const CODE_LENGTH = 6;

/** The form for a code that is texted to `phone`. Submitting calls `verification.mutate({ ...fields, code })`. */
export const useCodeForm = ({ phone, verification, fields, onVerified }) => {
  const { t } = useTranslation();
  const codeRequest = useRequestCode();
  const [code, setCode] = useState("");
  const [error, setError] = useState(null);

  const changeCode = (nextCode) => {
    setCode(nextCode);
    setError(null);
  };

  const handleVerificationError = (verificationError) => {
    triggerHaptic("error");
    setError(verificationError);
    // After a network failure the code may be right, so it stays for another try.
    if (isRefusal(verificationError)) setCode("");
    // A lost response can spend the code within the resend delay.
    if (verificationError.code === "code_expired") useCodeRequestStore.setState({ resendAt: 0 });
  };

  const handleResent = () => {
    changeCode("");
    showToast({ tone: "success", message: t("auth.code.resent") });
  };

  const submitCode = (completeCode) =>
    verification.mutate({ ...fields, code: completeCode }, { onSuccess: onVerified, onError: handleVerificationError });

  return {
    code,
    error,
    isSending: codeRequest.isPending,
    changeCode,
    submitCode,
    sendCode: () => codeRequest.mutate(phone, { onError: setError }),
    resendCode: () => codeRequest.mutate(phone, { onSuccess: handleResent, onError: setError }),
    submitButtonProps: {
      title: t("auth.code.submit"),
      isLoading: verification.isPending,
      isDisabled: code.length < CODE_LENGTH,
      onPress: () => submitCode(code),
    },
  };
};
