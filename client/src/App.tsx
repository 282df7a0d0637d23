import type { ReactElement } from "react";
import { AppProviders } from "./AppProviders";
import { Navigation } from "./navigation/Navigation";
import type { Services } from "./services/Services";

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <Navigation />
    </AppProviders>
  );
}
