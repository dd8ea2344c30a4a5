import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../ui";

const SubmissionNotice = ({ submission: { isChecking, error } }) => {
  const { t } = useTranslation();
  if (isChecking) return <Notice icon="sync" message={t("help.checking")} />;
  return <ErrorNotice error={error} />;
};

export default SubmissionNotice;
