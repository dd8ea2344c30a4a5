import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getWatchAction, isFilm } from "../../components/dramas/describeTitle";
import EpisodeRow from "../../components/dramas/EpisodeRow";
import TitleBanner, { getBannerHeight } from "../../components/dramas/TitleBanner";
import { BlockSkeleton, Button, QueryList, Screen, SectionHeader, Text } from "../../components/ui";
import { spacing } from "../../constants/theme";
import { useTitle } from "../../hooks/dramas/useTitles";
import { useIsOffline } from "../../hooks/useIsOffline";

const DramaDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isOffline = useIsOffline();
  const { titleId } = route.params;
  const titleQuery = useTitle(titleId);
  const title = titleQuery.data;
  const watchAction = title && getWatchAction(t, title);
  const playEpisode = (episodeNo) => navigation.navigate("DramaPlayer", { titleId, episodeNo });

  const header = title && (
    <View style={styles.header}>
      <TitleBanner title={title} />
      <Text color="textSecondary">{title.synopsis}</Text>
      {!isFilm(title) && <SectionHeader title={t("dramas.episodes")} />}
    </View>
  );
  const footer = title && (
    <Button
      icon="play"
      title={watchAction.label}
      isDisabled={isOffline}
      onPress={() => playEpisode(watchAction.episodeNo)}
    />
  );

  return (
    <Screen title={t("dramas.title")} footer={footer}>
      <QueryList
        query={titleQuery}
        data={title && !isFilm(title) ? title.episodes : []}
        keyExtractor={(episode) => String(episode.no)}
        header={header}
        skeleton={<BlockSkeleton blockHeights={[getBannerHeight(width), 84, 200]} />}
        renderItem={({ item }) => (
          <EpisodeRow episode={item} isDisabled={isOffline} onPress={() => playEpisode(item.no)} />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});

export default DramaDetailScreen;
