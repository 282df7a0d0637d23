import { QueryClient } from "@tanstack/react-query";

/**
 * The first element of every query key. It decides how the data is cached:
 * - `catalogue`: public, and persisted.
 * - `user`: private, and persisted until sign-out. Build the key with `useUserQueryScope`.
 * - `live`: availability. It is refetched on every use, and never persisted.
 */
type QueryScope = "catalogue" | "user" | "live";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
  }
}

const CATALOGUE_STALE_TIME_MS = 5 * 60_000;
const USER_STALE_TIME_MS = 10_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A failure shows a retry button at once, not after several timeouts.
      queries: { retry: false, refetchOnReconnect: "always" },
      // By default, an offline mutation is queued and sent later without the visitor's knowledge.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(["catalogue"], {
    gcTime: Infinity,
    staleTime: CATALOGUE_STALE_TIME_MS,
  });
  queryClient.setQueryDefaults(["user"], { gcTime: Infinity, staleTime: USER_STALE_TIME_MS });
  return queryClient;
}
