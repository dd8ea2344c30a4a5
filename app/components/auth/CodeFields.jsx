import { useTranslation } from "react-i18next";

import { CODE_LENGTH } from "../../hooks/auth/useCodeForm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useCodeRequestStore } from "../../stores/codeRequestStore";
import { formatPhoneNumber } from "../../utils/phone";
import PinHeading from "../security/PinHeading";
import { CodeBoxes, Text } from "../ui";
import ResendCodeRow from "./ResendCodeRow";

/** The heading, the code boxes and the resend row of a `form` from useCodeForm. */
const CodeFields = ({ phone, form, isCompact }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { resendAt, resendDelaySeconds } = useCodeRequestStore();

  const message = (
    <>
      {t("auth.code.message")}
      {"\n"}
      <Text variant="bodyStrong" color="brandText">
        {formatPhoneNumber(phone)}
      </Text>
    </>
  );

  return (
    <>
      <PinHeading illustration="envelope" title={t("auth.code.title")} message={message} isCompact={isCompact} />
      <CodeBoxes
        label={t("auth.code.label")}
        length={CODE_LENGTH}
        value={form.code}
        error={form.error && getErrorMessage(form.error)}
        onChangeText={form.changeCode}
        onComplete={form.submitCode}
        autoFocus
      />
      <ResendCodeRow
        resendAt={resendAt}
        resendDelaySeconds={resendDelaySeconds}
        isPending={form.isSending}
        onResendPress={form.resendCode}
      />
    </>
  );
};

export default CodeFields;
