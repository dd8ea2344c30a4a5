import { useTranslation } from "react-i18next";

import { formatTime } from "../../utils/dates";
import { Notice } from "../ui";

/** Renders nothing unless the wallet of `walletQuery` is frozen. */
const FrozenNotice = ({ walletQuery }) => {
  const { t } = useTranslation();
  const { data: wallet, dataUpdatedAt } = walletQuery;
  if (wallet?.status !== "frozen") return null;

  const message =
    wallet.frozenForSeconds === null
      ? t("wallet.frozen.byOperator")
      : t("wallet.frozen.untilTime", { time: formatTime(dataUpdatedAt + wallet.frozenForSeconds * 1000) });

  return <Notice tone="error" icon="lock-closed" title={t("wallet.frozen.title")} message={message} />;
};

export default FrozenNotice;
