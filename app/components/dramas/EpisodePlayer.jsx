import { VideoView } from "expo-video";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { useControlsVisibility } from "../../hooks/dramas/useControlsVisibility";
import { useEpisodePlayback } from "../../hooks/dramas/useEpisodePlayback";
import { getNextEpisode } from "../../utils/watchProgress";
import { IconButton } from "../ui";
import { getEpisodeName, isFilm } from "./describeTitle";
import NextEpisodeCountdown from "./NextEpisodeCountdown";
import PlayerFrame from "./PlayerFrame";
import PlayerMessage from "./PlayerMessage";
import SeekBar from "./SeekBar";
import TransportControls from "./TransportControls";

const EpisodePlayer = ({ title, episode, onEpisodeChange, onRestart }) => {
  const { t } = useTranslation();
  const { player, status, positionS, durationS, seekTo } = useEpisodePlayback(title.id, episode);
  const controls = useControlsVisibility(status === "playing");
  const nextEpisode = getNextEpisode(title, episode);
  const playNextEpisode = () => onEpisodeChange(nextEpisode.no);

  const handleSeek = (targetS) => {
    controls.setIsSeeking(false);
    controls.showControls();
    seekTo(targetS);
  };

  const handleTogglePress = () => {
    controls.showControls();
    if (status === "playing") player.pause();
    else player.play();
  };

  const renderCenter = () => {
    if (status === "ended" && nextEpisode)
      return <NextEpisodeCountdown episode={nextEpisode} onPlay={playNextEpisode} />;
    if (status === "ended") {
      return (
        <PlayerMessage
          title={t("dramas.player.ended")}
          actionTitle={t("dramas.watchAgain")}
          onActionPress={onRestart}
        />
      );
    }
    if (status === "error") {
      return (
        <PlayerMessage
          title={t("dramas.player.failed")}
          message={t("dramas.player.failedMessage")}
          actionTitle={t("common.retry")}
          onActionPress={onRestart}
        />
      );
    }
    return (
      <TransportControls
        status={status}
        onTogglePress={handleTogglePress}
        onSkip={(offsetS) => handleSeek(positionS + offsetS)}
      />
    );
  };

  const nextButton = (
    <IconButton
      icon="play-skip-forward"
      color="textInverse"
      label={t("dramas.player.next")}
      onPress={playNextEpisode}
    />
  );
  const seekBar = (
    <SeekBar
      positionS={positionS}
      durationS={durationS}
      onDragStart={() => controls.setIsSeeking(true)}
      onSeek={handleSeek}
    />
  );

  return (
    <>
      <VideoView player={player} nativeControls={false} contentFit="contain" playsInline style={styles.video} />
      <Pressable
        role="button"
        aria-label={t(controls.isVisible ? "dramas.player.hideControls" : "dramas.player.showControls")}
        onPress={controls.isVisible ? controls.hideControls : controls.showControls}
        style={StyleSheet.absoluteFill}
      />
      {controls.isVisible && (
        <PlayerFrame
          heading={title.name}
          subheading={isFilm(title) ? null : getEpisodeName(t, episode)}
          headerRight={nextEpisode && nextButton}
          footer={status !== "error" && status !== "ended" && seekBar}
        >
          {renderCenter()}
        </PlayerFrame>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%" },
});

export default EpisodePlayer;
