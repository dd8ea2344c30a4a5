import { useTranslation } from "react-i18next";

import NewPinForm from "../../components/auth/NewPinForm";
import { Button, Screen } from "../../components/ui";
import { useCompleteProfileSetup } from "../../hooks/auth/useCompleteProfileSetup";
import { useSetPin } from "../../hooks/auth/useSetPin";

const PinSetupScreen = () => {
  const { t } = useTranslation();
  const completeProfileSetup = useCompleteProfileSetup();
  const setPin = useSetPin();

  // With currentPin the retry succeeds when the first attempt was saved but its response was lost.
  const handleSubmit = (pin) => setPin.mutate({ pin, currentPin: pin }, { onSuccess: completeProfileSetup });

  const footer = (
    <Button variant="link" title={t("auth.pin.skip")} isDisabled={setPin.isPending} onPress={completeProfileSetup} />
  );

  return (
    <Screen leading="back" isScrollable footer={footer}>
      <NewPinForm onSubmit={handleSubmit} isPending={setPin.isPending} error={setPin.error} />
    </Screen>
  );
};

export default PinSetupScreen;
