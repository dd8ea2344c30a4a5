import { useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "../../constants/theme";
import useIsOffline from "../../hooks/useIsOffline";

/** Returns a RefreshControl that spins until the promise of `onRefresh` settles, and never for background refetches. */
const useRefreshControl = (onRefresh) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      // An offline refetch is paused, and its promise stays pending until the network returns.
      if (!isOffline) await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
};

export default useRefreshControl;
