import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { Badge, SectionHeader, Skeleton, Text, Touchable } from "../ui";
import ContinueWatchingCard from "./ContinueWatchingCard";
import TitleBanner, { getBannerHeight } from "./TitleBanner";

/** The featured title and Continue watching. Both are omitted if `query` fails, since the grid lists every title. */
const TitleHighlights = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const { featured, unfinishedTitles = [] } = query.data ?? {};

  return (
    <View style={styles.sections}>
      {query.isPending && <Skeleton height={getBannerHeight(width, isNarrow)} radius={radii.xl} />}
      {featured && (
        <Touchable
          label={`${t("dramas.featured")}: ${featured.name}`}
          onPress={() => navigation.navigate("DramaDetail", { titleId: featured.id })}
        >
          <TitleBanner title={featured} overline={<Badge tone="brand" icon="sparkles" label={t("dramas.featured")} />}>
            <Text variant="caption" color="textInverse" numberOfLines={3}>
              {featured.synopsis}
            </Text>
          </TitleBanner>
        </Touchable>
      )}
      {unfinishedTitles.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t("dramas.continueWatching")} />
          <FlatList
            horizontal
            data={unfinishedTitles}
            renderItem={({ item }) => <ContinueWatchingCard title={item} />}
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.carouselContent}
          />
        </View>
      )}
      <SectionHeader title={t("dramas.allTitles")} />
    </View>
  );
};

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  section: { gap: spacing.md },
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

export default TitleHighlights;
