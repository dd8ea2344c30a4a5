import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import DriverNoteField from "../places/DriverNoteField";
import { Button, Icon, ModalSheet, Text, Touchable } from "../ui";

const DriverNoteButton = ({ note, onChange }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.button}>
        <Icon name="create" size={18} color="brand" />
        <Text variant="label" color={note.trim() ? "text" : "textSecondary"} numberOfLines={1} style={styles.text}>
          {note.trim() || t("ride.addNote")}
        </Text>
      </Touchable>
      <ModalSheet
        isVisible={isSheetVisible}
        title={t("ride.noteTitle")}
        onClose={closeSheet}
        footer={<Button title={t("common.done")} onPress={closeSheet} />}
      >
        <DriverNoteField autoFocus value={note} onChangeText={onChange} onSubmitEditing={closeSheet} />
      </ModalSheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.fillStrong,
  },
  text: { flex: 1 },
});

export default DriverNoteButton;
