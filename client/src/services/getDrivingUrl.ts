import { Platform } from "react-native";
import type { Coordinates } from "@/domain/map/coordinates";

/** A link to turn-by-turn directions in the phone's maps app, by default from the phone's location. */
export function getDrivingUrl({ lat, lon }: Coordinates, startAddress?: string): string {
  const start = encodeURIComponent(startAddress ?? "");
  if (Platform.OS === "ios") {
    return `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d${start && `&saddr=${start}`}`;
  }
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=driving${start && `&origin=${start}`}`;
}
