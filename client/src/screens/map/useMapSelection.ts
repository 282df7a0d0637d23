import { useState } from "react";
import { z } from "zod";
import type { PoiCategory } from "@/domain/map/poi";

/** Either a venue's or an amenity's `poiId`, or any point with its `label`. */
export type MapParams = { poiId?: string; lat?: number; lon?: number; label?: string };

const labelledPointSchema = z.object({
  lat: z.number().min(-85).max(85),
  lon: z.number().min(-180).max(180),
  label: z.string().min(1),
});

export type LabelledPoint = z.infer<typeof labelledPointSchema>;

export type CameraTarget =
  "siteCenter" | "allPins" | "selection" | "tappedPin" | "location" | "none";

export interface MapSelection {
  category: PoiCategory | null;
  poiId?: string;
  point?: LabelledPoint;
  cameraTarget: CameraTarget;
  /** Counts updates, so that asking for the same target twice moves the camera twice. */
  revision: number;
}

type SelectionUpdate = Pick<MapSelection, "cameraTarget" | "poiId"> & {
  category?: PoiCategory | null;
};

function parseParams(params: MapParams | undefined, revision: number): MapSelection {
  const poiId = params?.poiId;
  const point = labelledPointSchema.safeParse(params).data;
  return {
    category: null,
    poiId,
    point,
    cameraTarget: poiId || point ? "selection" : "siteCenter",
    revision,
  };
}

/** An update clears the selected pin unless it names one, and keeps the category unless it names one. */
export function useMapSelection(
  params: MapParams | undefined,
): [MapSelection, (update: SelectionUpdate) => void] {
  const [selection, setSelection] = useState(() => parseParams(params, 0));

  // The tab stays mounted, and receives new params from each link.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setSelection(parseParams(params, selection.revision + 1));
  }

  function updateSelection(update: SelectionUpdate): void {
    setSelection(({ category, revision }) => ({ category, ...update, revision: revision + 1 }));
  }

  return [selection, updateSelection];
}
