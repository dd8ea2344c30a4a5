import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { getCurrentEpisode } from "../../utils/watchProgress";
import { Card, Icon, Text } from "../ui";
import { describeEpisodeProgress, getWatchAction, isFilm } from "./describeTitle";
import Poster from "./Poster";
import WatchedBar from "./WatchedBar";

const ContinueWatchingCard = ({ title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const episode = getCurrentEpisode(title);
  const episodeLabel = isFilm(title) ? t("dramas.film") : t("dramas.shortEpisode", { no: episode.no });

  return (
    <Card
      label={`${title.name}, ${episodeLabel}, ${getWatchAction(t, title).label}`}
      onPress={() => navigation.navigate("DramaPlayer", { titleId: title.id, episodeNo: episode.no })}
      style={styles.card}
    >
      <Poster title={title} width={52} style={styles.poster} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${episodeLabel} · ${describeEpisodeProgress(t, episode)}`}
        </Text>
        <WatchedBar episode={episode} />
      </View>
      <Icon name="play-circle" size={32} color="brand" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    width: 264,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.lg,
  },
  poster: { borderRadius: radii.sm },
  texts: { flex: 1, gap: spacing.xs },
});

export default ContinueWatchingCard;
