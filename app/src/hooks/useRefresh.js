import { useState } from "react";

/** Props for a RefreshControl, which spins for a pull but not for a refresh in the background. */
export const useRefresh = (refetch) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
