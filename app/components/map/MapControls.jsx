import { use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { IconButton, Text } from "../ui";
import { MapInsetsContext } from "./MapInsetsContext";

const MapControls = ({ isSample, onRecenterPress }) => {
  const { t } = useTranslation();
  const { controlsBottom } = use(MapInsetsContext);

  return (
    <View style={[styles.controls, { bottom: controlsBottom }]}>
      <Text variant="caption" color="banner" maxFontSizeMultiplier={1} style={styles.attribution}>
        {t(isSample ? "map.sampleAttribution" : "map.attribution")}
      </Text>
      {onRecenterPress && (
        <IconButton
          icon="locate"
          variant="floating"
          label={t("map.recenter")}
          onPress={onRecenterPress}
          style={styles.recenterButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingBottom: spacing.xs,
    pointerEvents: "box-none",
  },
  attribution: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
    opacity: 0.85,
  },
  recenterButton: { marginBottom: spacing.sm },
});

export default MapControls;
