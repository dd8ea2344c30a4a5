import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRemainingSeconds } from "../../hooks/useRemainingSeconds";
import { Button } from "../ui";
import { getEpisodeName } from "./describeTitle";
import PlayerMessage from "./PlayerMessage";

const COUNTDOWN_MS = 8000;

const NextEpisodeCountdown = ({ episode, onPlay }) => {
  const { t } = useTranslation();
  const [deadlineMs] = useState(() => Date.now() + COUNTDOWN_MS);
  const [isCancelled, setIsCancelled] = useState(false);
  const seconds = useRemainingSeconds(deadlineMs);
  // A notification can open a screen above the player, and the episode must not play beneath it.
  const isFocused = useIsFocused();

  const handleElapsed = useEffectEvent(onPlay);
  useEffect(() => {
    if (seconds === 0 && isFocused && !isCancelled) handleElapsed();
  }, [seconds, isFocused, isCancelled]);

  return (
    <PlayerMessage
      title={getEpisodeName(t, episode)}
      message={isCancelled ? null : t("dramas.player.nextIn", { seconds })}
      actionIcon="play"
      actionTitle={t("dramas.player.playNow")}
      onActionPress={onPlay}
    >
      {!isCancelled && <Button variant="small" title={t("common.cancel")} onPress={() => setIsCancelled(true)} />}
    </PlayerMessage>
  );
};

export default NextEpisodeCountdown;
