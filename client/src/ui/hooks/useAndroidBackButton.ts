import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Consumes the back button while mounted. The most recently mounted caller receives the press. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, []);
}
