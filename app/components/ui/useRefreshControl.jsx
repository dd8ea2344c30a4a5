import { useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "../../constants/theme";

/** Returns a RefreshControl that spins until the promise of `onRefresh` settles, and never for background refetches. */
const useRefreshControl = (onRefresh) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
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
