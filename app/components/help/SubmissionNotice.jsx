import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Notice } from "../ui";

const SubmissionNotice = ({ submission: { isChecking, error } }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (isChecking) return <Notice icon="sync" message={t("help.checking")} />;
  return error && <Notice tone="error" message={getErrorMessage(error)} />;
};

export default SubmissionNotice;
