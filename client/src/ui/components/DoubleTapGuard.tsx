import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

/** Just above the 300 ms that Android allows between the two taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Covers its parent for a moment after it mounts, so that the second tap of a double tap cannot
 * press a button that has just appeared under the finger. Change its `key` to restart it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // An empty view is flattened, and then receives no touches, unless `collapsable` is false.
  return isActive ? (
    <View
      testID="double-tap-guard"
      aria-hidden
      collapsable={false}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
