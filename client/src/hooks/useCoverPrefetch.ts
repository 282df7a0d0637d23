import type { Photo } from "@meltem/api-client";
import { Image } from "expo-image";
import { useEffect, useRef } from "react";
import { listRoomTypes } from "@/domain/stay/roomTypes";
import { useArticlesQuery, useEventsQuery, useProgrammesQuery, useVenuesQuery } from "./catalogue";
import { useIsOffline } from "./useIsOffline";
import { useServices } from "./useServices";

function useCovers(): Photo[] {
  const venues = useVenuesQuery().data ?? [];
  const events = useEventsQuery().data ?? [];
  const programmes = useProgrammesQuery().data ?? [];
  const articles = useArticlesQuery().data ?? [];
  const roomTypes = listRoomTypes(venues);

  const items = [...venues, ...events, ...programmes, ...articles, ...roomTypes];
  return items.flatMap(item => item.photos.slice(0, 1));
}

/** Downloads each cover, at list size, to the disk cache, from which it also loads offline. */
export function useCoverPrefetch(): void {
  const { apiUrl } = useServices();
  const isOffline = useIsOffline();
  const covers = useCovers();
  const requestedUrls = useRef(new Set<string>());

  useEffect(() => {
    if (isOffline) return;

    async function prefetchOnce(url: string): Promise<void> {
      if (requestedUrls.current.has(url)) return;
      requestedUrls.current.add(url);
      const isCached = await Image.prefetch(url, "disk");
      // A failed download is repeated after the next reconnection or catalogue change.
      if (!isCached) requestedUrls.current.delete(url);
    }

    for (const cover of covers) prefetchOnce(apiUrl + cover.listUrl);
  }, [apiUrl, covers, isOffline]);
}
