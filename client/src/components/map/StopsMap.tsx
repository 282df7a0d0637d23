import type { Venue } from "@meltem/api-client";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";
import type { FindWalk } from "@/domain/routing/walk";
import type { Instant } from "@/domain/time";
import { useFindWalk } from "@/hooks/map";
import type { MapLine } from "@/services/MapCanvas";
import { layout, radii } from "@/ui/tokens";
import type { MapPin } from "./pins";
import { createRouteLines } from "./routeLines";
import { SiteMap } from "./SiteMap";

interface MapStop {
  venue: Venue;
  /** When the visitor leaves for the next stop, which decides the closures on the way. */
  departsAt: Instant;
}

type StopsMapProps = {
  stops: MapStop[];
  /** Fills its parent, and pans and zooms. Otherwise it is a card, for use in a scroll view. */
  interactive?: boolean;
};

/** A venue that is visited twice has one pin with both numbers. */
function listStopPins(stops: MapStop[]): MapPin[] {
  const pins = new Map<string, MapPin>();
  for (const [index, { venue }] of stops.entries()) {
    const text = [pins.get(venue.id)?.text, index + 1].filter(Boolean).join(", ");
    pins.set(venue.id, {
      id: venue.id,
      position: venue,
      variant: "stop",
      color: "text",
      label: venue.name,
      text,
    });
  }
  return [...pins.values()];
}

function listWalkLines(stops: MapStop[], findWalk: FindWalk): MapLine[] {
  return stops.flatMap((stop, index) => {
    const nextStop = stops[index + 1];
    const walk = nextStop && findWalk(stop.venue, nextStop.venue, stop.departsAt);
    return walk?.status === "found" ? createRouteLines(`walk-${index}`, walk.route.nodes) : [];
  });
}

/** Numbered stops, joined by the walking routes between them. */
export function StopsMap({ stops, interactive = false }: StopsMapProps): ReactElement {
  const findWalk = useFindWalk();
  const pins = useMemo(() => listStopPins(stops), [stops]);
  const lines = useMemo(() => listWalkLines(stops, findWalk), [stops, findWalk]);
  const positions = [...pins.map(pin => pin.position), ...lines.flatMap(line => line.positions)];

  return (
    <SiteMap
      pins={pins}
      lines={lines}
      focus={{ key: [...pins.map(pin => pin.id), positions.length].join(), positions }}
      interactive={interactive}
      style={interactive ? layout.fill : styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { height: 220, borderRadius: radii.card },
});
