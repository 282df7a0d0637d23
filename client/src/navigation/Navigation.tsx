import { createStaticNavigation, DefaultTheme, type Theme } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useMemo } from "react";
import { useServices } from "@/hooks/useServices";
import { CrashBoundary } from "@/screens/crash/CrashBoundary";
import { colors } from "@/ui/tokens";
import { createLinking } from "./createLinking";
import { RootStack } from "./RootStack";

const StaticNavigation = createStaticNavigation(RootStack);

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function Navigation(): ReactElement {
  const { notificationCenter } = useServices();
  const linking = useMemo(() => createLinking(notificationCenter), [notificationCenter]);

  return (
    <CrashBoundary>
      <StaticNavigation theme={theme} linking={linking} onReady={hideSplashScreen} />
    </CrashBoundary>
  );
}
