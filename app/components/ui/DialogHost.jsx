import { Modal } from "react-native";

import { closeDialog, useLayerDialog } from "../../stores/dialogStore";
import Dialog from "./Dialog";

// The default is portrait only, and iOS throws if such a modal opens above the landscape-locked video player.
const SUPPORTED_ORIENTATIONS = ["portrait", "landscape"];

/** Shows the current dialog while no sheet is open. An open sheet's ModalLayer shows it instead. */
const DialogHost = () => {
  const dialog = useLayerDialog();
  if (!dialog) return null;

  return (
    <Modal
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => closeDialog(dialog, false)}
    >
      <Dialog dialog={dialog} />
    </Modal>
  );
};

export default DialogHost;
