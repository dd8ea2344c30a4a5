import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOffline } from "../../hooks/useIsOffline";
import EmptyState from "./EmptyState";

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  return (
    <EmptyState
      illustration="antenna"
      title={t("common.loadFailed")}
      message={isOffline || !error ? t("common.connectToLoad") : getErrorMessage(error)}
      actionTitle={onRetry && t("common.retry")}
      onActionPress={() => onRetry()}
    />
  );
};

export default ErrorState;
