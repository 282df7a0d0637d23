import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

/** Overrides the app's status bar style only while its screen is focused, since others stay mounted. */
export function FocusedStatusBar({ style }: { style: "light" | "dark" }): ReactElement | null {
  return useIsFocused() ? <StatusBar animated style={style} /> : null;
}
