import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Reports connectivity and foreground changes to TanStack Query, which refetches on both. */
export function subscribeToDeviceStatus(): () => void {
  const unsubscribeFromNetInfo = NetInfo.addEventListener(state => {
    // Both values are null until they are known, which counts as online.
    onlineManager.setOnline(state.isConnected !== false && state.isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener("change", status => {
    focusManager.setFocused(status === "active");
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
