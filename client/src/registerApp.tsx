import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "./App";
import type { Services } from "./services/Services";

/** Starts the app on a phone. The splash screen stays until the first screen is ready. */
export function registerApp(services: Services): void {
  preventAutoHideAsync();
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
