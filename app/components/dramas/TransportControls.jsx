import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Icon, IconButton, Text, Touchable } from "../ui";

const SKIP_SECONDS = 10;

const SkipButton = ({ icon, label, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.skip}>
    <Icon name={icon} size={26} color="textInverse" />
    <Text variant="caption" weight="semibold" color="textInverse">
      {SKIP_SECONDS}
    </Text>
  </Touchable>
);

const TransportControls = ({ status, onTogglePress, onSkip }) => {
  const { t } = useTranslation();
  const action = status === "playing" ? "pause" : "play";

  return (
    <View style={styles.row}>
      <SkipButton
        icon="play-back"
        label={t("dramas.player.rewind", { seconds: SKIP_SECONDS })}
        onPress={() => onSkip(-SKIP_SECONDS)}
      />
      {status === "loading" ? (
        <ActivityIndicator
          size="large"
          color={colors.textInverse}
          aria-label={t("common.loading")}
          style={styles.toggle}
        />
      ) : (
        <IconButton
          icon={action}
          size={36}
          color="textInverse"
          label={t(`dramas.player.${action}`)}
          onPress={onTogglePress}
          style={styles.toggle}
        />
      )}
      <SkipButton
        icon="play-forward"
        label={t("dramas.player.forward", { seconds: SKIP_SECONDS })}
        onPress={() => onSkip(SKIP_SECONDS)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xxxl },
  skip: { minWidth: 56, minHeight: 56, alignItems: "center", justifyContent: "center" },
  toggle: { width: 72, height: 72, borderRadius: radii.full, backgroundColor: colors.translucent },
});

export default TransportControls;
