import { ErrorBoundary } from "@sentry/react-native";
import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactElement, ReactNode } from "react";
import { CrashScreen } from "./CrashScreen";

/** Reports a render error, and remounts `children` when the visitor restarts. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();

  // A cached response may be the cause. Offline it stays, since it cannot be fetched again.
  function discardCachedResponses(): void {
    if (onlineManager.isOnline()) queryClient.removeQueries();
  }

  return (
    <ErrorBoundary
      fallback={CrashScreen}
      // If the first screen throws, the splash screen would cover the fallback.
      onError={() => hideSplashScreen()}
      onReset={discardCachedResponses}
    >
      {children}
    </ErrorBoundary>
  );
}
