import { listAmenities, listVenues } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ZoomTransform } from "d3-zoom";
import type { ReactElement } from "react";
import type { Coordinates } from "@/domain/map/geometry";
import type { ProjectedMap } from "@/domain/map/projectedMap";
import { useLocale } from "@/hooks/useLocale";
import { VENUE_TYPE_STYLES } from "../venueTypeStyles";
import classes from "./Map.module.css";

const MIN_LABEL_PIXELS_PER_METER = 1.2;
const CHARACTER_WIDTH_PIXELS = 6.5;
const LABEL_HEIGHT_PIXELS = 16;

interface Poi extends Coordinates {
  id: string;
  name: string;
  color: string;
}

interface Marker extends Poi {
  x: number;
  y: number;
}

async function loadPois(): Promise<Poi[]> {
  const [venues, amenities] = await Promise.all([listVenues(), listAmenities()]);
  return [
    ...venues.data.map(venue => ({ ...venue, color: VENUE_TYPE_STYLES[venue.type].color })),
    ...amenities.data.map(amenity => ({ ...amenity, name: amenity.title, color: "blue" })),
  ];
}

/** The published venues and amenities, as landmarks. */
export function PoiLayer({
  map,
  transform,
}: {
  map: ProjectedMap;
  transform: ZoomTransform;
}): ReactElement {
  const { data: pois = [] } = useQuery({ queryKey: ["mapPois", useLocale()], queryFn: loadPois });
  const markers = pois.map(poi => {
    const [x, y] = transform.apply(map.toPoint(poi));
    return { ...poi, x, y };
  });
  const labelledMarkers =
    transform.k < MIN_LABEL_PIXELS_PER_METER ? [] : removeLabelCollisions(markers);
  return (
    <>
      {markers.map(({ id, name, color, x, y }) => (
        <circle
          key={id}
          cx={x}
          cy={y}
          r={4}
          fill={`var(--mantine-color-${color}-5)`}
          stroke="white"
          strokeWidth={1.5}
        >
          <title>{name}</title>
        </circle>
      ))}
      {labelledMarkers.map(({ id, name, x, y }) => (
        <text key={id} x={x} y={y + LABEL_HEIGHT_PIXELS} className={classes.label}>
          {name}
        </text>
      ))}
    </>
  );
}

function removeLabelCollisions(markers: Marker[]): Marker[] {
  const visibleMarkers: Marker[] = [];
  for (const marker of markers) {
    if (!visibleMarkers.some(other => hasLabelCollision(marker, other)))
      visibleMarkers.push(marker);
  }
  return visibleMarkers;
}

function hasLabelCollision(first: Marker, second: Marker): boolean {
  const meanWidth = ((first.name.length + second.name.length) / 2) * CHARACTER_WIDTH_PIXELS;
  return (
    Math.abs(first.x - second.x) < meanWidth && Math.abs(first.y - second.y) < LABEL_HEIGHT_PIXELS
  );
}
