import type { LucideIcon } from "lucide-react-native";
import type { Coordinates } from "@/domain/map/coordinates";
import type { PinGeometry } from "@/domain/map/pinLayout";
import type { Poi } from "@/domain/map/poi";
import { type ColorName, typography } from "@/ui/tokens";
import { getPoiStyle } from "../poiStyles";

export const MAX_LABEL_FONT_SCALE = 1.4;
/** A generous average, in points. A label is truncated to its estimated width, so it can't spill. */
const LABEL_CHARACTER_WIDTH = 6.4;
const LABEL_EXTRA_WIDTH = 14;
const MAX_LABEL_LINE_LENGTH = 17;

/** From the bottom layer to the top. */
export const PIN_VARIANTS = {
  amenity: { diameter: 24, zIndex: 1, isRequired: false },
  landmark: { diameter: 24, zIndex: 1, isRequired: false },
  venue: { diameter: 30, zIndex: 2, isRequired: false },
  waypoint: { diameter: 28, zIndex: 3, isRequired: true },
  stop: { diameter: 30, zIndex: 4, isRequired: true },
  location: { diameter: 36, zIndex: 5, isRequired: true },
  highlighted: { diameter: 42, zIndex: 6, isRequired: true },
};

export interface MapPin {
  id: string;
  position: Coordinates;
  variant: keyof typeof PIN_VARIANTS;
  color: ColorName;
  icon?: LucideIcon;
  /** Shown in place of the icon, such as a stop's number. */
  text?: string;
  label?: string;
}

export function createPoiPin(poi: Poi, variant?: MapPin["variant"]): MapPin {
  return {
    ...getPoiStyle(poi),
    id: poi.id,
    position: poi,
    variant: variant ?? (poi.type === "amenity" ? "amenity" : "venue"),
    label: poi.name,
  };
}

export function createLocationPin(position: Coordinates): MapPin {
  return { id: "location", position, variant: "location", color: "accent" };
}

export function getLabelLineCount(label: string): number {
  return label.length > MAX_LABEL_LINE_LENGTH ? 2 : 1;
}

export function getPinGeometry(
  { id, position, variant, label }: MapPin,
  fontScale: number,
): PinGeometry {
  const { diameter, isRequired } = PIN_VARIANTS[variant];
  if (!label) return { id, position, diameter, isRequired, labelSize: null };

  const scale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const lineLength = Math.min(label.length, MAX_LABEL_LINE_LENGTH);
  const labelSize = {
    width: Math.ceil((lineLength * LABEL_CHARACTER_WIDTH + LABEL_EXTRA_WIDTH) * scale),
    height: Math.ceil(getLabelLineCount(label) * typography.labelTiny.lineHeight * scale),
  };
  return { id, position, diameter, isRequired, labelSize };
}
