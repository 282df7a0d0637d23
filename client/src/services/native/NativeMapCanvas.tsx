import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { type ReactElement, useState, useSyncExternalStore } from "react";
import { Platform } from "react-native";
import type { Region } from "react-native-maps";
import type { MapCanvasProps } from "../MapCanvas";
import { getMetersPerPoint, toRegion } from "./mapConversions";
import { NativeMapView } from "./NativeMapView";
import { useFrozenValue } from "./useFrozenValue";

/**
 * On Android, react-native-maps 1.27 loses track of children that change while the app is paused,
 * or while the view is detached or reattaching. The map therefore holds still until it is visible
 * again, and after a detach it is mounted afresh at the region that the visitor left.
 */
export function NativeMapCanvas(latestProps: MapCanvasProps): ReactElement {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const props = useFrozenValue(latestProps, !isScreenFocused || !isAppActive);
  const { camera, size, onScaleChange } = props;
  const [lastView, setLastView] = useState(() => ({ camera, region: toRegion(camera, size) }));

  const [mount, setMount] = useState({ key: 0, isScreenFocused });
  if (mount.isScreenFocused !== isScreenFocused) {
    const needsRemount = isScreenFocused && Platform.OS === "android";
    setMount({ key: needsRemount ? mount.key + 1 : mount.key, isScreenFocused });
  }

  function handleRegionChange(region: Region): void {
    // A view that has not been laid out has a region of no width, and so no scale.
    if (region.longitudeDelta <= 0) return;
    setLastView({ camera, region });
    onScaleChange(getMetersPerPoint(region, size));
  }

  return (
    <NativeMapView
      {...props}
      key={mount.key}
      initialRegion={lastView.camera === camera ? lastView.region : toRegion(camera, size)}
      onRegionChange={handleRegionChange}
    />
  );
}
