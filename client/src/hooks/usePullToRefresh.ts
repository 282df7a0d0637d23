import { useState } from "react";
import { useIsOffline } from "./useIsOffline";

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Props for a list or a `RefreshControl`. Background refetches do not show the spinner. */
export function usePullToRefresh(
  ...queries: { refetch(): Promise<unknown> }[]
): PullToRefreshProps {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOffline = useIsOffline();

  async function refetchQueries(): Promise<void> {
    setIsRefetching(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefetching(false);
  }

  // Offline, a refetch stays pending until the connection returns.
  return { refreshing: isRefetching && !isOffline, onRefresh: refetchQueries };
}
