import { useTranslation } from "react-i18next";

import DataExportRow from "../../components/account/DataExportRow";
import LanguageRow from "../../components/account/LanguageRow";
import NotificationsRow from "../../components/account/NotificationsRow";
import ProfileCard from "../../components/account/ProfileCard";
import SettingsGroup from "../../components/account/SettingsGroup";
import HelpRow from "../../components/help/HelpRow";
import EmergencyContactSetting from "../../components/safety/EmergencyContactSetting";
import RideCodeSwitchRow from "../../components/safety/RideCodeSwitchRow";
import BiometricSwitchRow from "../../components/security/BiometricSwitchRow";
import { BlockSkeleton, Button, ListRow, QueryView, Screen } from "../../components/ui";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useConfirmSignOut } from "../../hooks/useConfirmSignOut";

const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  const confirmSignOut = useConfirmSignOut();

  return (
    <Screen title={t("account.title")} isScrollable isGrouped onRefresh={userQuery.refetch}>
      <QueryView query={userQuery} skeleton={<BlockSkeleton blockHeights={[96]} />}>
        {(user) => <ProfileCard user={user} onPress={() => navigation.navigate("EditProfile")} />}
      </QueryView>
      <SettingsGroup title={t("account.groups.preferences")}>
        <ListRow
          icon="bookmark"
          title={t("account.savedAddresses")}
          onPress={() => navigation.navigate("SavedAddresses")}
          hasDivider
        />
        <LanguageRow hasDivider />
        <NotificationsRow />
      </SettingsGroup>
      <SettingsGroup title={t("account.groups.security")}>
        <ListRow
          icon="lock-closed"
          title={t(userQuery.data?.hasPin === false ? "account.createPin" : "account.changePin")}
          onPress={() => navigation.navigate("ChangePin")}
          hasDivider
        />
        <BiometricSwitchRow hasDivider />
        <EmergencyContactSetting hasDivider />
        <RideCodeSwitchRow />
      </SettingsGroup>
      <SettingsGroup title={t("account.groups.helpAndData")}>
        <HelpRow hasDivider />
        <DataExportRow hasDivider />
        <ListRow
          icon="trash"
          tone="error"
          title={t("account.deletion.title")}
          titleColor="error"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </SettingsGroup>
      <Button variant="surface" icon="log-out-outline" title={t("common.signOut")} onPress={confirmSignOut} />
    </Screen>
  );
};

export default AccountScreen;
