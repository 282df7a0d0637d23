import { ActionIcon, Box, type BoxProps } from "@mantine/core";
import type { ZoomTransform } from "d3-zoom";
import { Maximize, Minus, Plus } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { containsPoint, type Point } from "@/domain/map/geometry";
import type { ProjectedMap } from "@/domain/map/projectedMap";
import { BaseLayer } from "./BaseLayer";
import classes from "./Map.module.css";
import { PoiLayer } from "./PoiLayer";
import { type MapClickHandler, useMapViewport } from "./useMapViewport";

const ZOOM_FACTOR = 1.7;

interface MapCanvasProps {
  map: ProjectedMap;
  /** The accessible name. */
  label: string;
  height: BoxProps["h"];
  hint?: string;
  level?: number | null;
  pin?: Point;
  onClick?: MapClickHandler;
  /** Draws SVG above the map. */
  renderOverlay?: (transform: ZoomTransform) => ReactNode;
}

export function MapCanvas({
  map,
  label,
  height,
  hint,
  level = null,
  pin,
  onClick,
  renderOverlay,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const focusPoint = pin && containsPoint(map.outerBounds, pin) ? pin : undefined;
  const { setSvg, transform, scaleBy, fitBounds } = useMapViewport(map, focusPoint, onClick);
  return (
    <Box h={height} className={classes.frame}>
      {/* A map with another extent gets a new element, which resets the viewport. */}
      <svg
        key={String(map.outerBounds)}
        ref={setSvg}
        role="img"
        aria-label={label}
        className={classes.canvas}
        data-clickable={onClick && true}
      >
        <g transform={transform.toString()}>
          <BaseLayer map={map} level={level} />
        </g>
        <PoiLayer map={map} transform={transform} />
        {renderOverlay?.(transform)}
        {pin && (
          <g transform={`translate(${transform.apply(pin)})`}>
            <path
              d="M0 0C-5-9-14-15-14-25a14 14 0 1 1 28 0C14-15 5-9 0 0Z"
              fill="var(--mantine-color-blue-6)"
              stroke="white"
              strokeWidth={2}
            />
            <circle cy={-25} r={5} fill="white" />
          </g>
        )}
      </svg>
      {hint && <p className={classes.hint}>{hint}</p>}
      <ActionIcon.Group orientation="vertical" className={classes.controls}>
        <ActionIcon
          variant="default"
          aria-label={t("location.zoomIn")}
          onClick={() => scaleBy(ZOOM_FACTOR)}
        >
          <Plus size={18} />
        </ActionIcon>
        <ActionIcon
          variant="default"
          aria-label={t("location.zoomOut")}
          onClick={() => scaleBy(1 / ZOOM_FACTOR)}
        >
          <Minus size={18} />
        </ActionIcon>
        <ActionIcon
          variant="default"
          aria-label={t("location.resetView")}
          onClick={() => fitBounds(map.siteBounds)}
        >
          <Maximize size={18} />
        </ActionIcon>
      </ActionIcon.Group>
    </Box>
  );
}
