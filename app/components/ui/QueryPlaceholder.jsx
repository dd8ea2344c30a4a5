import ErrorState from "./ErrorState";
import ListSkeleton from "./ListSkeleton";

/** Stands in for a query that has no data: its failure if it failed, otherwise `skeleton`. */
const QueryPlaceholder = ({ query, skeleton = <ListSkeleton /> }) =>
  query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;

export default QueryPlaceholder;
