import { useQuery } from "@tanstack/react-query";

import { getTitle, getTitleHighlights, listTitles } from "../../api/generated/operations";
import { uploadWatchPositions, useWatchPositionStore } from "../../stores/watchPositionStore";
import { getCurrentEpisode, mergeProgress } from "../../utils/watchProgress";
import { usePagedQuery } from "../usePagedQuery";

export const HIGHLIGHTS_KEY = ["titles", "highlights"];

const useDevicePositions = () => useWatchPositionStore((state) => state.positions);

export const useTitles = () => usePagedQuery({ queryKey: ["titles", "list"], fetchPage: listTitles });

export const useTitle = (titleId) => {
  const positions = useDevicePositions();
  return useQuery({
    queryKey: ["titles", "detail", titleId],
    queryFn: ({ signal }) => getTitle({ titleId, signal }),
    select: (title) => mergeProgress(title, positions),
  });
};

/** `data` is `{ featured, unfinishedTitles }`. */
export const useTitleHighlights = () => {
  const positions = useDevicePositions();
  return useQuery({
    queryKey: HIGHLIGHTS_KEY,
    queryFn: async ({ signal }) => {
      await uploadWatchPositions();
      return getTitleHighlights({ signal });
    },
    select: ({ featured, recentlyWatched }) => ({
      featured: featured && mergeProgress(featured, positions),
      unfinishedTitles: recentlyWatched.map((title) => mergeProgress(title, positions)).filter(getCurrentEpisode),
    }),
  });
};
