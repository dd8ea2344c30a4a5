import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal } from "../../api/ApiError";
import ResendCodeRow from "../../components/auth/ResendCodeRow";
import StepHeading from "../../components/auth/StepHeading";
import { Button, CodeBoxes, Screen, Text } from "../../components/ui";
import { useRequestCode } from "../../hooks/auth/useRequestCode";
import { useVerifyCode } from "../../hooks/auth/useVerifyCode";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useCodeRequestStore } from "../../stores/codeRequestStore";
import { showToast } from "../../stores/toastStore";
import { triggerHaptic } from "../../utils/haptics";
import { formatPhoneNumber } from "../../utils/phone";

const CODE_LENGTH = 6;

const CodeEntryScreen = ({ navigation, route }) => {
  const { phone } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const { resendAt, resendDelaySeconds } = useCodeRequestStore();
  const [code, setCode] = useState("");
  const [error, setError] = useState(null);

  const handleChangeText = (nextCode) => {
    setCode(nextCode);
    setError(null);
  };

  const handleVerifyError = (verifyError) => {
    triggerHaptic("error");
    setError(verifyError);
    // After a network failure the code may be right, so it stays for another try.
    if (isRefusal(verifyError)) setCode("");
  };

  const submitCode = (completeCode) => verifyCode.mutate({ phone, code: completeCode }, { onError: handleVerifyError });

  const handleResent = () => {
    handleChangeText("");
    showToast({ tone: "success", message: t("auth.code.resent") });
  };

  const footer = (
    <Button
      title={t("auth.code.submit")}
      isLoading={verifyCode.isPending}
      isDisabled={code.length < CODE_LENGTH}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen leading="back" isScrollable footer={footer}>
      <StepHeading illustration="envelope" title={t("auth.code.title")}>
        {t("auth.code.message")}
        {"\n"}
        <Text variant="bodyStrong" color="brandText">
          {formatPhoneNumber(phone)}
        </Text>
      </StepHeading>
      <CodeBoxes
        label={t("auth.code.label")}
        length={CODE_LENGTH}
        value={code}
        error={error && getErrorMessage(error)}
        onChangeText={handleChangeText}
        onComplete={submitCode}
        autoFocus
      />
      <ResendCodeRow
        resendAt={resendAt}
        resendDelaySeconds={resendDelaySeconds}
        isPending={requestCode.isPending}
        onResendPress={() => requestCode.mutate(phone, { onSuccess: handleResent, onError: setError })}
      />
      <Button variant="link" title={t("auth.code.changeNumber")} onPress={() => navigation.goBack()} />
    </Screen>
  );
};

export default CodeEntryScreen;
