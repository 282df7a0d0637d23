import { pointer, select } from "d3-selection";
import { type D3ZoomEvent, type ZoomTransform, zoom, zoomIdentity, zoomTransform } from "d3-zoom";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import {
  type Bounds,
  containsPoint,
  getBounds,
  getFitScale,
  type Point,
} from "@/domain/map/geometry";
import type { ProjectedMap } from "@/domain/map/projectedMap";
import { getZoomExponent, isMapGesture } from "./gestures";

const MAX_PIXELS_PER_METER = 16;
const FOCUS_RADIUS_METERS = 110;
const MAX_CLICK_MOVEMENT_PIXELS = 4;

export type MapClickHandler = (point: Point, pixelsPerMeter: number) => void;

interface MapViewport {
  setSvg: (svg: SVGSVGElement | null) => void;
  /** From the map's metres to the element's pixels. */
  transform: ZoomTransform;
  scaleBy: (factor: number) => void;
  fitBounds: (bounds: Bounds) => void;
}

/** Pans and zooms an SVG element, and keeps `focusPoint` in view when it changes. */
export function useMapViewport(
  map: ProjectedMap,
  focusPoint: Point | undefined,
  onClick: MapClickHandler | undefined,
): MapViewport {
  const [svg, setSvg] = useState<SVGSVGElement | null>(null);
  const [transform, setTransform] = useState(zoomIdentity);
  const [behavior] = useState(() =>
    zoom<SVGSVGElement, unknown>()
      .wheelDelta(getZoomExponent)
      .clickDistance(MAX_CLICK_MOVEMENT_PIXELS)
      .filter(isMapGesture)
      .on("zoom", (event: D3ZoomEvent<SVGSVGElement, unknown>) => setTransform(event.transform)),
  );

  function fitBounds(bounds: Bounds): void {
    if (!svg) return;
    const [[left, top], [right, bottom]] = bounds;
    behavior.scaleTo(select(svg), getFitScale(bounds, svg.clientWidth, svg.clientHeight));
    behavior.translateTo(select(svg), (left + right) / 2, (top + bottom) / 2);
  }

  function scaleBy(factor: number): void {
    if (svg) behavior.scaleBy(select(svg), factor);
  }

  const handleClick = useEffectEvent((event: MouseEvent) =>
    onClick?.(transform.invert(pointer(event)), transform.k),
  );

  const resetView = useEffectEvent(({ clientWidth, clientHeight }: SVGSVGElement) => {
    const minScale = getFitScale(map.outerBounds, clientWidth, clientHeight);
    behavior.translateExtent(map.outerBounds).scaleExtent([minScale, MAX_PIXELS_PER_METER]);
    fitBounds(focusPoint ? getBounds([focusPoint], FOCUS_RADIUS_METERS) : map.siteBounds);
  });

  useLayoutEffect(() => {
    if (!svg) return;
    select(svg)
      .call(behavior)
      .on("dblclick.zoom", null)
      .on("click", event => handleClick(event));
    resetView(svg);
  }, [svg, behavior]);

  const [focusX, focusY] = focusPoint ?? [];
  useEffect(() => {
    if (!svg || focusX === undefined || focusY === undefined) return;
    const elementBounds: Bounds = [
      [0, 0],
      [svg.clientWidth, svg.clientHeight],
    ];
    if (!containsPoint(elementBounds, zoomTransform(svg).apply([focusX, focusY]))) {
      behavior.translateTo(select(svg), focusX, focusY);
    }
  }, [svg, behavior, focusX, focusY]);

  return { setSvg, transform, scaleBy, fitBounds };
}
