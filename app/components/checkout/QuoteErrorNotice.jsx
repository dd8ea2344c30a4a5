import { useTranslation } from "react-i18next";

import { isRefusal } from "../../api/ApiError";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Notice } from "../ui";

/** Explains a quote that has no prices. A refusal offers `onChangeAddress(error)`, and any other failure a retry. */
const QuoteErrorNotice = ({ query, onChangeAddress }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error } = query;
  if (!error || (query.options && !isRefusal(error))) return null;

  const action =
    error.status === 409
      ? onChangeAddress && { actionTitle: t("checkout.changeAddress"), onActionPress: () => onChangeAddress(error) }
      : { actionTitle: t("common.retry"), onActionPress: () => query.refetch() };

  return <Notice tone="error" title={t("checkout.quoteFailed")} message={getErrorMessage(error)} {...action} />;
};

export default QuoteErrorNotice;
