import { type ReactElement, useState } from "react";
import { Platform, type ViewStyle } from "react-native";

/**
 * For every child of the map. React Native mounts positioned children in `zIndex` order, which
 * would undo `useInsertionOrder`. Static ones keep their order, and the map still gets `zIndex`.
 */
export const INSERTION_ORDER_STYLE = Platform.select<ViewStyle>({
  android: { position: "static" },
});

/** Sorts keyed `elements` so that those already mounted keep their order and new ones come last. */
export function useInsertionOrder(elements: ReactElement[]): ReactElement[] {
  const [mountedKeys, setMountedKeys] = useState(() => elements.map(element => element.key));
  const elementsByKey = new Map(elements.map(element => [element.key, element]));
  const retainedKeys = mountedKeys.filter(key => elementsByKey.has(key));
  const keys = [...new Set([...retainedKeys, ...elementsByKey.keys()])];

  if (retainedKeys.length < Math.max(mountedKeys.length, keys.length)) setMountedKeys(keys);
  return keys.flatMap(key => elementsByKey.get(key) ?? []);
}
