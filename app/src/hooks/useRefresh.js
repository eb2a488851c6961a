import { useState } from "react";
import { toast } from "../services/toast";

/** Props for a RefreshControl, which spins for a pull but not for a refresh in the background. */
export const useRefresh = (refetch) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    const result = await refetch();
    if (result?.error) toast.error(result.error.message);
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
