import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../../constants/theme";
import { useServices } from "../../../hooks/useServices";
import { Button, FieldMessage, Illustration, Notice, RemoteImage, Text } from "../../ui";

const SOURCE_ICONS = { camera: "camera", library: "images" };
const ID_CARD_ASPECT_RATIO = 1.586;

const LicencePhotoField = ({ label, photo, error, onChange }) => {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const [failure, setFailure] = useState(null);

  const pickPhoto = async (source) => {
    const { status, image } = await imagePicker.pickImage(source).catch(() => ({ status: "unavailable" }));
    setFailure(status === "denied" || status === "unavailable" ? { status, source } : null);
    if (image) onChange(image);
  };

  return (
    <View style={styles.field}>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      <FieldMessage error={error} hint={t("driver.registration.photoHint")} />
      {failure ? (
        <Notice
          tone="error"
          message={t(`driver.registration.${failure.status}`, { context: failure.source })}
          actionTitle={failure.status === "denied" ? t("common.openSettings") : undefined}
          onActionPress={() => Linking.openSettings()}
        />
      ) : null}
      <View style={[styles.frame, error && styles.invalidFrame]}>
        {photo ? (
          <RemoteImage uri={photo.uri} illustration="idCard" label={label} style={styles.photo} />
        ) : (
          <Illustration name="idCard" size={56} />
        )}
        <View style={styles.sources}>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              variant="small"
              icon={icon}
              title={t(`driver.registration.sources.${source}`)}
              onPress={() => pickPhoto(source)}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.fill,
  },
  invalidFrame: { borderColor: colors.error },
  photo: { width: "100%", aspectRatio: ID_CARD_ASPECT_RATIO, borderRadius: radii.md },
  sources: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});

export default LicencePhotoField;
