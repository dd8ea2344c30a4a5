import { useTranslation } from "react-i18next";

import CodeFields from "../../components/auth/CodeFields";
import { Button, Screen } from "../../components/ui";
import { useCodeForm } from "../../hooks/auth/useCodeForm";
import { useVerifyCode } from "../../hooks/auth/useVerifyCode";

const CodeEntryScreen = ({ navigation, route }) => {
  const { phone } = route.params;
  const { t } = useTranslation();
  const form = useCodeForm({ phone, verification: useVerifyCode(), fields: { phone } });

  return (
    <Screen leading="back" isScrollable footer={<Button {...form.submitButtonProps} />}>
      <CodeFields phone={phone} form={form} />
      <Button variant="link" title={t("auth.code.changeNumber")} onPress={() => navigation.goBack()} />
    </Screen>
  );
};

export default CodeEntryScreen;
