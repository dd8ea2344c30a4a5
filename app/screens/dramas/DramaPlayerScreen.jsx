import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import EpisodePlayer from "../../components/dramas/EpisodePlayer";
import PlayerFrame from "../../components/dramas/PlayerFrame";
import PlayerMessage from "../../components/dramas/PlayerMessage";
import { colors } from "../../constants/theme";
import { useLandscapeLock } from "../../hooks/dramas/useLandscapeLock";
import { useTitle } from "../../hooks/dramas/useTitles";
import { useErrorMessage } from "../../hooks/useErrorMessage";

const DramaPlayerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { titleId, episodeNo } = route.params;
  const { data: title, error, isFetchedAfterMount, isFetching, refetch } = useTitle(titleId);
  const [restartCount, setRestartCount] = useState(0);
  // Playback waits for the server's answer, because another device may have saved a later position.
  const episode = isFetchedAfterMount && title?.episodes.find(({ no }) => no === episodeNo);
  useLandscapeLock();

  const placeholder = isFetching ? (
    <ActivityIndicator size="large" color={colors.textInverse} aria-label={t("common.loading")} />
  ) : (
    <PlayerMessage
      title={t("dramas.player.failed")}
      message={getErrorMessage(error ?? { code: "not_found" })}
      actionTitle={t("common.retry")}
      onActionPress={() => refetch()}
    />
  );

  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      {episode ? (
        <EpisodePlayer
          key={`${episodeNo}:${episode.streamUrl}:${restartCount}`}
          title={title}
          episode={episode}
          onEpisodeChange={(nextEpisodeNo) => navigation.setParams({ episodeNo: nextEpisodeNo })}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      ) : (
        <PlayerFrame heading={title?.name}>{placeholder}</PlayerFrame>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
});

export default DramaPlayerScreen;
