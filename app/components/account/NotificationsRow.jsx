import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { usePushPermission } from "../../hooks/notifications/usePushPermission";
import { ListRow } from "../ui";

const NotificationsRow = (rowProps) => {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const isEnabled = permission === "granted";

  return (
    <ListRow
      icon={permission && !isEnabled ? "notifications-off" : "notifications"}
      title={t("account.notifications.title")}
      subtitle={permission && t(isEnabled ? "account.notifications.enabled" : "account.notifications.disabled")}
      subtitleColor={isEnabled ? "textSecondary" : "pending"}
      accessibilityHint={t("common.openSettings")}
      onPress={() => Linking.openSettings()}
      {...rowProps}
    />
  );
};

export default NotificationsRow;
