import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import Button from "./Button";
import EmptyState from "./EmptyState";

const PermissionNotice = ({ illustration = "lock", title, message, alternativeTitle, onAlternativePress }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message}
      actionTitle={t("common.openSettings")}
      onActionPress={() => Linking.openSettings()}
    >
      {alternativeTitle ? <Button variant="link" title={alternativeTitle} onPress={onAlternativePress} /> : null}
    </EmptyState>
  );
};

export default PermissionNotice;
