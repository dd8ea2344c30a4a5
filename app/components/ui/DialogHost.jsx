import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { colors, messageStyles, radii, shadows, spacing } from "../../constants/theme";
import { closeDialog, useDialogStore } from "../../stores/dialogStore";
import { useIsTopLayer } from "../../stores/sheetStore";
import Button from "./Button";
import CenteredMessage from "./CenteredMessage";
import IconBox from "./IconBox";
import SlideInView from "./SlideInView";

// The default is portrait only, and iOS throws if such a modal opens above the landscape-locked video player.
const SUPPORTED_ORIENTATIONS = ["portrait", "landscape"];

const DialogHost = ({ sheetId }) => {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialogs[0]);
  const isTopLayer = useIsTopLayer(sheetId);
  if (!dialog || !isTopLayer) return null;

  const { tone = "info", illustration, title, message, confirmTitle, cancelTitle, isDestructive } = dialog;

  return (
    <Modal
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => closeDialog(dialog, false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
        <SlideInView offsetY={24} role="alertdialog" style={styles.dialog}>
          <IconBox {...messageStyles[tone]} illustration={illustration} size={88} isRound style={styles.icon} />
          <CenteredMessage title={title} message={message} />
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? "danger" : "primary"}
              title={confirmTitle ?? t("common.ok")}
              onPress={() => closeDialog(dialog, true)}
            />
            {cancelTitle ? (
              <Button
                variant={isDestructive ? "surface" : "secondary"}
                title={cancelTitle}
                onPress={() => closeDialog(dialog, false)}
              />
            ) : null}
          </View>
        </SlideInView>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xxl },
  dialog: {
    width: "100%",
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
    ...shadows.dialog,
  },
  icon: { alignSelf: "center", marginBottom: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});

export default DialogHost;
