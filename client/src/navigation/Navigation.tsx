import { createStaticNavigation, DefaultTheme, type Theme } from "@react-navigation/native";
import { createURL, getInitialURL } from "expo-linking";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactElement } from "react";
import { colors } from "@/ui/tokens";
import { RootStack } from "./RootStack";

const StaticNavigation = createStaticNavigation(RootStack);

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const linking = {
  // The second prefix is Expo Go's.
  prefixes: ["meltem://", createURL("/")],
  // A linked screen opens above the tabs, so that it has a screen to go back to.
  config: { initialRouteName: "Tabs" },
  // The default ignores the launch link if reading it takes more than 150 ms.
  getInitialURL,
};

export function Navigation(): ReactElement {
  return <StaticNavigation theme={theme} linking={linking} onReady={hideSplashScreen} />;
}
