import { importMap } from "@meltem/api-client";
import type { StaffSession } from "../support/sessions";

// Positions are [longitude, latitude].
const QUAY = [27.284, 37.104] as const;
const TERRACE = [27.284, 37.1043] as const;
const LIFT = [27.2842, 37.10415] as const;
const RAMP_TURN = [27.283, 37.10415] as const;

export const QUAY_LOCATION = { lon: QUAY[0], lat: QUAY[1], level: 0 };
export const TERRACE_LOCATION = { lon: TERRACE[0], lat: TERRACE[1], level: 1 };

function createLine(
  coordinates: (readonly number[])[],
  properties: Record<string, string>,
): object {
  return { type: "Feature", geometry: { type: "LineString", coordinates }, properties };
}

const PATHS = [
  createLine([QUAY, LIFT], { highway: "footway", level: "0" }),
  createLine([TERRACE, LIFT], { highway: "footway", level: "1" }),
];

/** In order of the route's length. */
const CONNECTORS = {
  stairs: createLine([QUAY, TERRACE], { highway: "steps", level: "0;1" }),
  lift: {
    type: "Feature",
    geometry: { type: "Point", coordinates: LIFT },
    properties: { highway: "elevator", name: "Terrace Lift" },
  },
  ramp: createLine([QUAY, RAMP_TURN, TERRACE], { highway: "footway", level: "0;1" }),
};

/** Imports a quay and a terrace one level above it, joined only by `connectors`. */
export async function createSiteMap(
  staff: StaffSession,
  connectors: (keyof typeof CONNECTORS)[],
): Promise<void> {
  const features = [...PATHS, ...connectors.map(connector => CONNECTORS[connector])];
  const file = new File([JSON.stringify({ type: "FeatureCollection", features })], "site.geojson");
  await importMap({ ...staff, body: { file } });
}
