import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";
import { formatUpdatedAt } from "../../utils/dates";
import BoundedText from "./BoundedText";
import Icon from "./Icon";

/** Renders nothing while the device is online. */
const OfflineBanner = ({ updatedAt, style }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" color="textInverse" />
      <BoundedText variant="label" weight="regular" color="textInverse" style={styles.message}>
        <BoundedText variant="label" weight="semibold" color="textInverse">
          {t("common.offline")}
        </BoundedText>
        {updatedAt ? ` ${formatUpdatedAt(updatedAt)}` : null}
      </BoundedText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.banner,
  },
  message: { flex: 1 },
});

export default OfflineBanner;
