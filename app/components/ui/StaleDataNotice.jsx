import { useTranslation } from "react-i18next";

import { useIsOffline } from "../../hooks/useIsOffline";
import { formatUpdatedAt } from "../../utils/dates";
import Notice from "./Notice";

/** Dates the cached data of `query` after a failed refetch. While offline, the banner does that instead. */
const StaleDataNotice = ({ query, style }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.isRefetchError || isOffline) return null;

  return (
    <Notice
      tone="warning"
      message={`${t("common.refreshFailed")} ${formatUpdatedAt(query.dataUpdatedAt)}`}
      actionTitle={t("common.retry")}
      onActionPress={() => query.refetch()}
      style={style}
    />
  );
};

export default StaleDataNotice;
