import { type ReactElement, useMemo } from "react";
import { listMappedStops, type TimelineStop } from "@/domain/plan/timeline";
import { StopsMap } from "../map/StopsMap";

type TimelineMapProps = { stops: TimelineStop[]; interactive?: boolean };

export function TimelineMap({ stops, interactive }: TimelineMapProps): ReactElement {
  const mapStops = useMemo(
    () => listMappedStops(stops).map(({ venue, item }) => ({ venue, departsAt: item.endTime })),
    [stops],
  );
  return <StopsMap stops={mapStops} interactive={interactive} />;
}
