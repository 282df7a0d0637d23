import type { MapClosure } from "@meltem/api-client";
import { useMemo } from "react";
import { listActiveClosures } from "@/domain/routing/closures";
import { useMapGraphQuery } from "./map";
import { useNow } from "./useNow";

export function useActiveClosures(): MapClosure[] {
  const { data, dataUpdatedAt } = useMapGraphQuery();
  const closures = data?.closures;
  // useNow lags by up to a minute, and would miss a closure that started just before the fetch.
  const time = Math.max(useNow().getTime(), dataUpdatedAt);
  return useMemo(() => listActiveClosures(closures ?? [], new Date(time)), [closures, time]);
}
