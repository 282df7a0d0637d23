import { useMemo } from "react";
import { View } from "react-native";
import { hasLabel, layOutPins, quantizeScale } from "@/domain/map/pinLayout";
import type { MapLine, MapMarker } from "@/services/MapCanvas";
import { useFontScale } from "@/ui/hooks/useFontScale";
import { layout, sizes } from "@/ui/tokens";
import { PinView } from "./PinView";
import { getPinGeometry, type MapPin, PIN_VARIANTS } from "./pins";

/** Android clips whatever a marker draws outside its size. */
const SHADOW_MARGIN = 4;

/** The markers of those `pins` that have room at this scale. */
export function useMarkers(
  pins: MapPin[],
  lines: MapLine[],
  metersPerPoint: number,
  onPinPress?: (pinId: string) => void,
): MapMarker[] {
  const fontScale = useFontScale();
  const layoutScale = quantizeScale(metersPerPoint);
  const displays = useMemo(
    () =>
      layOutPins(
        pins.map(pin => getPinGeometry(pin, fontScale)),
        lines.map(line => line.positions),
        layoutScale,
      ),
    [pins, lines, layoutScale, fontScale],
  );

  return pins.flatMap(pin => {
    const display = displays.get(pin.id);
    // A dot says only that there is something to tap.
    if (!display || (display === "dot" && !onPinPress)) return [];

    const { diameter, labelSize } = getPinGeometry(pin, fontScale);
    const label = (hasLabel(display) && labelSize) || { width: 0, height: 0 };
    const targetSize = Math.max(sizes.touchTarget, diameter + 2 * SHADOW_MARGIN);
    const margin = (targetSize - diameter) / 2;
    const height = Math.max(targetSize, margin + diameter + label.height + SHADOW_MARGIN);
    const isLabelAbove = display === "labelAbove";

    return {
      id: [pin.id, pin.variant, pin.color, pin.text, pin.label, display, fontScale].join(),
      position: pin.position,
      size: { width: Math.max(targetSize, label.width), height },
      anchorY: isLabelAbove ? height - targetSize / 2 : targetSize / 2,
      // Touch targets overlap, and a dot must not take the tap from an icon beside it.
      zIndex: display === "dot" ? 0 : PIN_VARIANTS[pin.variant].zIndex,
      content: (
        <View
          style={[layout.fill, isLabelAbove ? { paddingBottom: margin } : { paddingTop: margin }]}
        >
          <PinView pin={pin} display={display} />
        </View>
      ),
      action:
        onPinPress && pin.label
          ? { label: pin.label, onPress: () => onPinPress(pin.id) }
          : undefined,
    };
  });
}
