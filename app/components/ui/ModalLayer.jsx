import { useEffect, useId } from "react";
import { Modal } from "react-native";

import { registerSheet } from "../../stores/sheetStore";
import DialogHost from "./DialogHost";
import ToastHost from "./ToastHost";

/** A transparent full-screen modal that keeps dialogs and toasts above its content. Android Back calls `onClose`. */
const ModalLayer = ({ onClose, children }) => {
  const sheetId = useId();
  useEffect(() => registerSheet(sheetId), [sheetId]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
      <DialogHost sheetId={sheetId} />
      <ToastHost sheetId={sheetId} />
    </Modal>
  );
};

export default ModalLayer;
