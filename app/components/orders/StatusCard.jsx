import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { BoundedText, Icon, IconBox, IconButton, Touchable } from "../ui";

/** A link to something in progress. With `onDismiss` a close button replaces the chevron. */
const StatusCard = ({ illustration, title, details, onPress, onDismiss, style }) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.card, style]}>
      <Touchable onPress={onPress} style={styles.content}>
        <IconBox illustration={illustration} size={42} isRound />
        <View style={styles.texts}>
          <BoundedText variant="bodyStrong" numberOfLines={2}>
            {title}
          </BoundedText>
          <BoundedText variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </BoundedText>
        </View>
        {!onDismiss && <Icon name="chevron-forward" size={20} color="brand" />}
      </Touchable>
      {onDismiss && <IconButton icon="close" color="textSecondary" label={t("common.close")} onPress={onDismiss} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1 },
});

export default StatusCard;
