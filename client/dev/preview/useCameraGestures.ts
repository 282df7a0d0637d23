import { type DOMAttributes, type PointerEvent, useEffect, useRef, useState } from "react";
import type { Camera } from "@/domain/map/camera";
import { offsetPosition, type Point } from "@/domain/map/coordinates";
import type { MapCanvasProps } from "@/services/MapCanvas";

const MIN_METERS_PER_POINT = 0.1;
const MAX_METERS_PER_POINT = 15;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const MAX_TAP_TRAVEL_POINTS = 6;

interface CameraGestures {
  camera: Camera;
  handlers: DOMAttributes<HTMLDivElement>;
}

function getSpan(a: Point, b: Point): number {
  return Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));
}

/** A drag pans; the wheel, a pinch and a double click zoom. */
export function useCameraGestures({
  camera: requestedCamera,
  interactive,
  onScaleChange,
  onPress,
}: MapCanvasProps): CameraGestures {
  const [camera, setCamera] = useState(requestedCamera);
  const pointers = useRef(new Map<number, Point>());
  const travelPoints = useRef(0);

  useEffect(() => setCamera(requestedCamera), [requestedCamera]);
  useEffect(() => onScaleChange(camera.metersPerPoint), [camera.metersPerPoint, onScaleChange]);

  function zoomBy(factor: number): void {
    setCamera(({ center, metersPerPoint }) => ({
      center,
      metersPerPoint: Math.min(
        MAX_METERS_PER_POINT,
        Math.max(MIN_METERS_PER_POINT, metersPerPoint / factor),
      ),
    }));
  }

  function panBy(x: number, y: number): void {
    setCamera(({ center, metersPerPoint }) => ({
      center: offsetPosition(center, { x: -x * metersPerPoint, y: -y * metersPerPoint }),
      metersPerPoint,
    }));
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.isPrimary) pointers.current.clear();
    pointers.current.set(event.pointerId, { x: event.clientX, y: event.clientY });
    travelPoints.current = 0;
  }

  function handlePointerMove(event: PointerEvent): void {
    const previous = pointers.current.get(event.pointerId);
    if (!previous || event.buttons === 0) return;
    const current = { x: event.clientX, y: event.clientY };
    const other = [...pointers.current.values()].find(point => point !== previous);
    pointers.current.set(event.pointerId, current);
    travelPoints.current += getSpan(previous, current);

    if (other) zoomBy(getSpan(current, other) / getSpan(previous, other));
    else panBy(current.x - previous.x, current.y - previous.y);
  }

  const handlers: CameraGestures["handlers"] = {
    onPointerDown: handlePointerDown,
    onPointerMove: handlePointerMove,
    onPointerUp: event => pointers.current.delete(event.pointerId),
    onWheel: event => zoomBy(2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
    onDoubleClick: () => zoomBy(2),
    onClick: () => onPress?.(),
    // The browser also sends a click at the end of a drag.
    onClickCapture: event => {
      if (travelPoints.current > MAX_TAP_TRAVEL_POINTS) event.stopPropagation();
    },
  };

  return { camera, handlers: interactive ? handlers : {} };
}
