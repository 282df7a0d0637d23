import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import type { QueryClient } from "@tanstack/react-query";
import {
  logStorageError,
  readStorageEntries,
  readStorageValue,
  removeStorageValue,
  writeStorageValue,
} from "./storage";

const KEY_PREFIX = "query";

/** Increment it when the app can no longer read the responses that an earlier release cached. */
const CACHE_VERSION = "1";

// One value per query, so that saving a booking does not rewrite the map.
const persister = experimental_createQueryPersister({
  prefix: KEY_PREFIX,
  buster: CACHE_VERSION,
  maxAge: Infinity,
  storage: {
    getItem: readStorageValue,
    setItem: writeStorageValue,
    removeItem: removeStorageValue,
    entries: () => readStorageEntries(KEY_PREFIX),
  },
});

/** Loads every persisted query as stale: it renders at once and refreshes in the background. */
export async function restoreQueries(queryClient: QueryClient): Promise<void> {
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries({ refetchType: "none" });
}

/** Saves fetched and manually set data until unsubscribed. A failed fetch leaves its row as is. */
export function persistQueries(queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (hasNewData && event.query.queryKey[0] !== "live") {
      persister.persistQuery(event.query).catch(logStorageError);
    }
  });
}

export async function removeUserQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ queryKey: ["user"] });
  await persister.removeQueries({ queryKey: ["user"] });
}
