import { clamp } from "@mantine/hooks";

const ZOOM_EXPONENT_PER_PIXEL = 0.02;
/** A mouse wheel reports about 100 pixels a notch, which would otherwise zoom four times. */
const MAX_ZOOM_EXPONENT = 0.5;

/** The wheel alone scrolls the page. A trackpad pinch arrives as a wheel event with `ctrlKey`. */
export function isMapGesture(event: MouseEvent): boolean {
  return event.type === "wheel" ? event.ctrlKey || event.metaKey : !event.button;
}

/** The scale is multiplied by 2 to the power of the result. */
export function getZoomExponent({ deltaY }: Pick<WheelEvent, "deltaY">): number {
  return clamp(-deltaY * ZOOM_EXPONENT_PER_PIXEL, -MAX_ZOOM_EXPONENT, MAX_ZOOM_EXPONENT);
}
