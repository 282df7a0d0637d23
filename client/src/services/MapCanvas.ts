import type { ReactElement } from "react";
import type { Camera, Size } from "@/domain/map/camera";
import type { Coordinates } from "@/domain/map/coordinates";
import type { Action } from "@/ui/components/Button";

export const POLYGON_STROKE_WIDTH = 0.75;

export interface MapPolygon {
  id: string;
  outline: Coordinates[];
  holes?: Coordinates[][];
  fillColor: string;
  strokeColor?: string;
}

export interface MapLine {
  id: string;
  positions: Coordinates[];
  color: string;
  /** In points. */
  width: number;
  dashPattern?: number[];
}

export interface MapMarker {
  /** Must change whenever `content` looks different: Android draws each marker once, as a bitmap. */
  id: string;
  position: Coordinates;
  size: Size;
  /** The distance from the top of `content` to the point that lies on `position`. */
  anchorY: number;
  zIndex: number;
  content: ReactElement;
  action?: Action;
}

/** Draws polygons, then lines, then markers. Within a list of shapes, later ones are on top. */
export interface MapCanvasProps {
  size: Size;
  /** The view moves to each new object. In between, the visitor may pan and zoom. */
  camera: Camera;
  polygons: MapPolygon[];
  lines: MapLine[];
  markers: MapMarker[];
  interactive: boolean;
  onScaleChange(metersPerPoint: number): void;
  /** A tap outside the markers. */
  onPress?(): void;
}
