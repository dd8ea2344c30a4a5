import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { formatPhoneNumber } from "../../utils/phone";
import { Avatar, Card, Icon, Text } from "../ui";

const ProfileCard = ({ user, onPress }) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  return (
    <Card variant="plain" label={`${t("account.profile.edit")}, ${user.name}`} onPress={onPress} style={styles.card}>
      <Avatar name={user.name} size={isNarrow ? 44 : 64} />
      <View style={styles.texts}>
        <Text variant={isNarrow ? "bodyStrong" : "subtitle"} numberOfLines={3}>
          {user.name}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {formatPhoneNumber(user.phone)}
        </Text>
        <Text variant="label" weight="regular" color={user.email ? "textSecondary" : "brandText"} numberOfLines={1}>
          {user.email ?? t("account.profile.addEmail")}
        </Text>
      </View>
      <Icon name="create-outline" color="brand" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});

export default ProfileCard;
