import { useTranslation } from "react-i18next";

import Button from "./Button";
import ListSkeleton from "./ListSkeleton";

const NextPageFooter = ({ query }) => {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) return <ListSkeleton rowCount={2} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button variant="link" icon="refresh" title={t("common.loadMoreFailed")} onPress={() => query.fetchNextPage()} />
  );
};

export default NextPageFooter;
