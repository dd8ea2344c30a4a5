import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useSignOut } from "../../hooks/auth/useSignOut";
import { useAppLock } from "../../hooks/security/useAppLock";
import { useVerifyPin } from "../../hooks/security/usePinRequests";
import { unlockApp } from "../../stores/securityStore";
import { Button, Screen, Wordmark } from "../ui";
import LockLayer from "./LockLayer";
import PinEntry from "./PinEntry";
import PinReset from "./PinReset";

const UnlockForm = () => {
  const { t } = useTranslation();
  const verifyPin = useVerifyPin();
  const signOut = useSignOut();
  const [isResetting, setIsResetting] = useState(false);

  // The keystore releases the credential only after a match, so biometrics unlock without the server.
  const authorizeAction = async ({ pin }) => {
    if (pin) await verifyPin(pin);
    unlockApp();
  };

  return (
    <Screen
      isScrollable
      leading="none"
      headerRight={<Button variant="link" title={t("common.signOut")} onPress={signOut} style={styles.signOut} />}
      style={styles.form}
    >
      {isResetting ? (
        <PinReset onDone={unlockApp} onCancel={() => setIsResetting(false)} />
      ) : (
        <PinEntry
          unlocksApp
          prompt={{ authorizeAction, allowsBiometrics: true }}
          title={t("security.lock.title")}
          message={t("security.lock.message")}
          onForgotPress={() => setIsResetting(true)}
        />
      )}
    </Screen>
  );
};

const AppLock = () => {
  const { isLocked, isCovered } = useAppLock();
  if (!isLocked && !isCovered) return null;

  return (
    <LockLayer>
      {isLocked ? (
        <UnlockForm />
      ) : (
        <View style={styles.cover}>
          <Wordmark size={48} />
        </View>
      )}
    </LockLayer>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingBottom: spacing.sm },
  signOut: { marginRight: spacing.sm },
  cover: { flex: 1, alignItems: "center", justifyContent: "center" },
});

export default AppLock;
