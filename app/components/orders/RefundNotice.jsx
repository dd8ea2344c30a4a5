import { useTranslation } from "react-i18next";

import { Notice } from "../ui";

const RefundNotice = ({ order: { paymentMethod, total } }) => {
  const { t } = useTranslation();
  const isRefunded = paymentMethod === "wallet" && total > 0;
  return <Notice tone="success" title={t(isRefunded ? "tracking.refunded" : "tracking.notCharged", { total })} />;
};

export default RefundNotice;
