import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getStartPosition, isFinished } from "../../utils/watchProgress";
import { ListRow } from "../ui";
import { describeEpisodeProgress, getEpisodeName } from "./describeTitle";
import WatchedBar from "./WatchedBar";

const EpisodeRow = ({ episode, isDisabled, onPress }) => {
  const { t } = useTranslation();
  const isStarted = getStartPosition(episode) > 0;
  const playTone = isStarted ? "brand" : "neutral";

  return (
    <ListRow
      hasDivider
      hasChevron={false}
      icon={isFinished(episode) ? "checkmark" : "play"}
      tone={isFinished(episode) ? "success" : playTone}
      title={getEpisodeName(t, episode)}
      subtitle={describeEpisodeProgress(t, episode)}
      trailing={
        isStarted && (
          <View style={styles.bar}>
            <WatchedBar episode={episode} />
          </View>
        )
      }
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  bar: { width: 64 },
});

export default EpisodeRow;
