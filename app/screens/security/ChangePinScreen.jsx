import { useState } from "react";
import { useTranslation } from "react-i18next";

import NewPinEntry from "../../components/security/NewPinEntry";
import PinEntry from "../../components/security/PinEntry";
import { QueryView, Screen } from "../../components/ui";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useSetPin } from "../../hooks/auth/useSetPin";
import { useVerifyPin } from "../../hooks/security/usePinRequests";
import { showToast } from "../../stores/toastStore";

/** Changes the PIN, or creates the first one. */
const ChangePinScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  const verifyPin = useVerifyPin();
  const setPin = useSetPin();
  const [currentPin, setCurrentPin] = useState(null);

  const authorizeAction = async ({ pin }) => {
    await verifyPin(pin);
    setCurrentPin(pin);
  };

  const savePin = async (pin) => {
    await setPin.mutateAsync({ pin, currentPin: currentPin ?? pin });
    showToast({ tone: "success", message: t("security.change.saved") });
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen isScrollable title={t("security.change.title")}>
      <QueryView query={userQuery}>
        {({ hasPin }) =>
          hasPin && currentPin === null && setPin.isIdle ? (
            <PinEntry
              prompt={{ authorizeAction }}
              title={t("security.change.currentTitle")}
              message={t("security.change.currentMessage")}
              onForgotPress={() => navigation.replace("ResetPin")}
            />
          ) : (
            <NewPinEntry
              title={currentPin ? t("security.pin.newTitle") : undefined}
              onSubmit={savePin}
              onCancel={() => navigation.goBack()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default ChangePinScreen;
