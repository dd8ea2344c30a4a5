import { useReportCacheTimestamp } from "./cacheTimestamp";
import QueryPlaceholder from "./QueryPlaceholder";
import StaleDataNotice from "./StaleDataNotice";

/** Calls `children` with the data of `query`, and renders its loading, failed and stale states. */
const QueryView = ({ query, skeleton, children }) => {
  useReportCacheTimestamp(query);
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;

  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
};

export default QueryView;
