import { useEffect, useId } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { colors } from "../../constants/theme";
import { registerSheet } from "../../stores/sheetStore";

const ignoreBackPress = () => {};

/** An opaque layer above every screen and sheet. Dialogs and toasts wait until it closes. */
const LockLayer = ({ children }) => {
  const sheetId = useId();
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet(sheetId);
  }, [sheetId]);

  const page = <View style={styles.page}>{children}</View>;

  // iOS cannot present a modal while a sheet of another parent is open.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{page}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={ignoreBackPress}>
      {page}
    </Modal>
  );
};

const styles = StyleSheet.create({
  page: { position: "absolute", inset: 0, backgroundColor: colors.page },
});

export default LockLayer;
