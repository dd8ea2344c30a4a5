import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { POSTER_ASPECT_RATIO } from "../../components/dramas/Poster";
import TitleCard from "../../components/dramas/TitleCard";
import TitleHighlights from "../../components/dramas/TitleHighlights";
import { EmptyState, QueryList, Screen, Skeleton, SkeletonGroup } from "../../components/ui";
import { radii, spacing } from "../../constants/theme";
import { useTitleHighlights, useTitles } from "../../hooks/dramas/useTitles";
import { useIsNarrow } from "../../hooks/useIsNarrow";

const COLUMN_GAP = 10;
const SKELETON_POSTER_COUNT = 6;

const DramasScreen = () => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const columnCount = useIsNarrow() ? 2 : 3;
  const titlesQuery = useTitles();
  const highlightsQuery = useTitleHighlights();
  const cardWidth = Math.floor((width - 2 * spacing.lg - (columnCount - 1) * COLUMN_GAP) / columnCount);
  const hasHeader = titlesQuery.isPending || titlesQuery.data?.length > 0;
  const refetchCatalogue = () => Promise.all([titlesQuery.refetch(), highlightsQuery.refetch()]);

  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_POSTER_COUNT }, (_, index) => (
        <Skeleton key={index} width={cardWidth} height={cardWidth / POSTER_ASPECT_RATIO} radius={radii.md} />
      ))}
    </SkeletonGroup>
  );

  return (
    <Screen title={t("dramas.title")}>
      <QueryList
        // A FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        query={titlesQuery}
        numColumns={columnCount}
        columnWrapperStyle={styles.row}
        gap={spacing.md}
        header={hasHeader && <TitleHighlights query={highlightsQuery} />}
        renderItem={({ item }) => <TitleCard title={item} width={cardWidth} />}
        skeleton={skeleton}
        onRefresh={refetchCatalogue}
        emptyState={
          <EmptyState
            illustration="popcorn"
            tone="dramas"
            title={t("dramas.empty.title")}
            message={t("dramas.empty.message")}
            actionTitle={t("common.retry")}
            onActionPress={refetchCatalogue}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { gap: COLUMN_GAP },
  skeleton: { flexDirection: "row", flexWrap: "wrap", columnGap: COLUMN_GAP, rowGap: 56 },
});

export default DramasScreen;
