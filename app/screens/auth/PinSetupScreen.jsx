import { useState } from "react";
import { useTranslation } from "react-i18next";

import BiometricOffer from "../../components/security/BiometricOffer";
import NewPinEntry from "../../components/security/NewPinEntry";
import { Button, Screen } from "../../components/ui";
import { useCompleteProfileSetup } from "../../hooks/auth/useCompleteProfileSetup";
import { useSetPin } from "../../hooks/auth/useSetPin";
import { useBiometricAvailability } from "../../hooks/security/useBiometrics";

const PinSetupScreen = () => {
  const { t } = useTranslation();
  const completeProfileSetup = useCompleteProfileSetup();
  const setPin = useSetPin();
  const canOfferBiometrics = useBiometricAvailability() === "available";
  const [savedPin, setSavedPin] = useState(null);

  const handleSubmit = async (pin) => {
    // With currentPin the retry succeeds when the first attempt was saved but its response was lost.
    await setPin.mutateAsync({ pin, currentPin: pin });
    if (canOfferBiometrics) setSavedPin(pin);
    else await completeProfileSetup();
  };

  if (savedPin) return <BiometricOffer pin={savedPin} onDone={completeProfileSetup} />;

  const footer = (
    <Button variant="link" title={t("auth.pin.skip")} isDisabled={setPin.isPending} onPress={completeProfileSetup} />
  );

  return (
    <Screen leading="back" isScrollable footer={footer}>
      <NewPinEntry onSubmit={handleSubmit} />
    </Screen>
  );
};

export default PinSetupScreen;
