import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { colors, messageStyles, radii, shadows, spacing } from "../../constants/theme";
import { closeDialog } from "../../stores/dialogStore";
import Button from "./Button";
import CenteredMessage from "./CenteredMessage";
import IconBox from "./IconBox";
import SlideInView from "./SlideInView";

/** Covers its parent with `dialog`, an entry of the dialog store. */
const Dialog = ({ dialog }) => {
  const { t } = useTranslation();
  const { tone = "info", illustration, title, message, confirmTitle, cancelTitle, isDestructive } = dialog;

  // The keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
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
  );
};

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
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

export default Dialog;
