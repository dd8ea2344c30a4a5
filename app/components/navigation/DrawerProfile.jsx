import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { formatPhoneNumber } from "../../utils/phone";
import { Avatar, BoundedText, Icon, Touchable } from "../ui";

const DrawerProfile = ({ onPress }) => {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();

  return (
    <Touchable accessibilityHint={t("common.drawer.viewProfile")} onPress={onPress} style={styles.row}>
      <Avatar name={user?.name} size={52} />
      <View style={styles.texts}>
        <BoundedText variant="bodyStrong" numberOfLines={2}>
          {user?.name ?? t("common.drawer.viewProfile")}
        </BoundedText>
        {user && (
          <BoundedText variant="caption" color="textSecondary">
            {formatPhoneNumber(user.phone)}
          </BoundedText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  texts: { flex: 1, marginLeft: spacing.md },
});

export default DrawerProfile;
