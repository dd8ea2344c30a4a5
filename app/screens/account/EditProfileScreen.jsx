import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ProfileFields from "../../components/auth/ProfileFields";
import { Avatar, Button, Notice, Screen, Text } from "../../components/ui";
import { spacing } from "../../constants/theme";
import { useProfileEditing } from "../../hooks/account/useProfileEditing";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { formatPhoneNumber } from "../../utils/phone";

const EditProfileScreen = () => {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const form = useProfileEditing(user);

  const footer = <Button title={t("common.save")} isLoading={form.isPending} onPress={form.submitProfile} />;

  return (
    <Screen title={t("account.profile.edit")} isScrollable footer={footer}>
      <View style={styles.identity}>
        <Avatar name={form.values.name.trim()} size={88} />
        {user && <Text variant="subtitle">{formatPhoneNumber(user.phone)}</Text>}
      </View>
      <ProfileFields form={form} />
      <Notice tone="success" icon="shield-checkmark" message={t("account.profile.privacy")} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.sm },
});

export default EditProfileScreen;
