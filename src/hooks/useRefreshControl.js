import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "../constants/theme";

/** Returns a `refreshControl` element whose spinner shows only for the user's own pull. */
export default function useRefreshControl(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
