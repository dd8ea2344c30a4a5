import { useEffect, useId, useState } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useIsAppLocked } from "../../stores/securityStore";
import { registerSheet } from "../../stores/sheetStore";
import DialogHost from "./DialogHost";
import ToastHost from "./ToastHost";

/** A transparent full-screen modal that keeps dialogs and toasts above its content. Android Back calls `onClose`. */
const ModalLayer = ({ onClose, children }) => {
  const sheetId = useId();
  // A modal that opens later than the lock would appear above it.
  const isAppLocked = useIsAppLocked();
  const [wasOpenedWhileLocked] = useState(isAppLocked);
  const isWaiting = isAppLocked && wasOpenedWhileLocked;

  useEffect(() => (isWaiting ? undefined : registerSheet(sheetId)), [isWaiting, sheetId]);
  if (isWaiting) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
      <DialogHost sheetId={sheetId} />
      <ToastHost sheetId={sheetId} />
    </Modal>
  );
};

export default ModalLayer;
