import type { ReactElement } from "react";
import { AppProviders } from "./AppProviders";
import { Navigation } from "./navigation/Navigation";
import { CrashBoundary } from "./screens/crash/CrashBoundary";
import type { Services } from "./services/Services";

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <CrashBoundary>
        <Navigation />
      </CrashBoundary>
    </AppProviders>
  );
}
