import { FlatList, StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useReportCacheTimestamp } from "./cacheTimestamp";
import NextPageFooter from "./NextPageFooter";
import QueryPlaceholder from "./QueryPlaceholder";
import SectionHeader from "./SectionHeader";
import StaleDataNotice from "./StaleDataNotice";
import useRefreshControl from "./useRefreshControl";

/**
 * A virtualized list of a query whose data is an array or `{ items }`. One from usePagedQuery loads more on scroll.
 * Consecutive items with the same `getGroupTitle(item)` share one heading.
 */
const QueryList = ({
  query,
  renderItem,
  emptyState,
  skeleton,
  header,
  getGroupTitle,
  gap = 0,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}) => {
  useReportCacheTimestamp(query);
  const refreshControl = useRefreshControl(onRefresh);
  const items = query.data?.items ?? query.data ?? [];

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  };

  const renderGroupedItem = ({ item, index }) => {
    const title = getGroupTitle(item);
    const isFirstInGroup = index === 0 || getGroupTitle(items[index - 1]) !== title;
    return (
      <>
        {isFirstInGroup && (
          <SectionHeader isOverline title={title} style={[styles.groupTitle, { marginBottom: gap }]} />
        )}
        {renderItem({ item, index })}
      </>
    );
  };

  return (
    <FlatList
      data={items}
      renderItem={getGroupTitle ? renderGroupedItem : renderItem}
      ListHeaderComponent={
        <>
          {header}
          <StaleDataNotice query={query} style={styles.staleNotice} />
        </>
      }
      ListEmptyComponent={
        query.data === undefined ? <QueryPlaceholder query={query} skeleton={skeleton} /> : emptyState
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }, contentContainerStyle]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  groupTitle: { marginTop: spacing.xl },
  staleNotice: { marginTop: spacing.md },
});

export default QueryList;
