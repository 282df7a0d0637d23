import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { Provider as StoreProvider } from "jotai";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ServicesContext } from "./hooks/useServices";
import { type Runtime, startRuntime } from "./runtime";
import type { Services } from "./services/Services";
import { ToastHost } from "./ui/components/ToastHost";
import { fontAssets } from "./ui/tokens";

type AppProvidersProps = { services: Services; children: ReactNode };

function useRuntime(services: Services): Runtime | undefined {
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    const runtimePromise = startRuntime(services);
    runtimePromise.then(setRuntime);
    return () => {
      runtimePromise.then(({ stop }) => stop());
    };
  }, [services]);

  return runtime;
}

/** Renders nothing until the stored data and the fonts are loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const runtime = useRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areFontsLoading = !areFontsLoaded && !fontError;

  if (!runtime || areFontsLoading) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <StatusBar style="dark" />
                {children}
                <ToastHost />
              </KeyboardProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
