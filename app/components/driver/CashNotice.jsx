import { useTranslation } from "react-i18next";

import { Notice } from "../ui";

/** Says what the driver pays the restaurant and collects from the customer. Without cash it renders nothing. */
const CashNotice = ({ cashToAdvance, cashToCollect }) => {
  const { t } = useTranslation();
  const [title, message] = [
    cashToAdvance > 0 && t("driver.cash.advance", { cashToAdvance }),
    cashToCollect > 0 && t("driver.cash.collect", { cashToCollect }),
  ].filter(Boolean);

  return title ? <Notice tone="warning" icon="cash" title={title} message={message} /> : null;
};

export default CashNotice;
