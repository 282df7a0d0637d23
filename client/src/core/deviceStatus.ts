import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";

/** Both values are null until they are known, which counts as online. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  // Only Android tests a network itself. Elsewhere, without NetInfo's probe, the value is false.
  const lacksInternet = Platform.OS === "android" && isInternetReachable === false;
  return isConnected !== false && !lacksInternet;
}

/** Reports connectivity and foreground changes to TanStack Query, which refetches on both. */
export function subscribeToDeviceStatus(): () => void {
  // By default, NetInfo on iOS probes a Google server each minute, and one failure means offline.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(state => {
    onlineManager.setOnline(isOnline(state));
  });
  const appStateSubscription = AppState.addEventListener("change", status => {
    focusManager.setFocused(status === "active");
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
