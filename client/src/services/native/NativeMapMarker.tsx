import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarker } from "../MapCanvas";
import { toLatLng } from "./mapConversions";
import { INSERTION_ORDER_STYLE } from "./useInsertionOrder";

/** Long enough for the icon and label to draw. Android redraws a tracked marker on a timer. */
const TRACKING_DURATION_MS = 500;

export function NativeMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { position, size, anchorY, zIndex, content, action } = marker;
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(position)}
      // Google Maps reads anchor, and Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: anchorY / size.height }}
      centerOffset={{ x: 0, y: size.height / 2 - anchorY }}
      zIndex={zIndex}
      style={[size, INSERTION_ORDER_STYLE]}
      tracksViewChanges={isTracking}
      stopPropagation
      accessible={action !== undefined}
      accessibilityRole={action && "button"}
      accessibilityLabel={action?.label}
      onPress={() => action?.onPress()}
    >
      {/* A flattened view would leave Android without the size of the bitmap. */}
      <View collapsable={false} style={size}>
        {content}
      </View>
    </Marker>
  );
}
