import { useEffect, useId, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { closeDialog, useLayerDialog } from "../../stores/dialogStore";
import { useIsAppLocked } from "../../stores/securityStore";
import { registerSheet } from "../../stores/sheetStore";
import Dialog from "./Dialog";
import ToastHost from "./ToastHost";

/** A transparent full-screen modal that keeps dialogs and toasts above its content. Android Back calls `onClose`. */
const ModalLayer = ({ onClose, children }) => {
  const sheetId = useId();
  const dialog = useLayerDialog(sheetId);
  // A modal that opens later than the lock would appear above it.
  const isAppLocked = useIsAppLocked();
  const [wasOpenedWhileLocked] = useState(isAppLocked);
  const isWaiting = isAppLocked && wasOpenedWhileLocked;

  useEffect(() => (isWaiting ? undefined : registerSheet(sheetId)), [isWaiting, sheetId]);
  if (isWaiting) return null;

  const handleRequestClose = () => (dialog ? closeDialog(dialog, false) : onClose());

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={handleRequestClose}>
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={styles.content}>
        {/* On Android a modal is its own window, outside the app's gesture root. */}
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </View>
      {/* Not a nested modal: iOS can leave a modal open when it closes together with a nested one. */}
      {dialog && <Dialog dialog={dialog} />}
      <ToastHost sheetId={sheetId} />
    </Modal>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default ModalLayer;
