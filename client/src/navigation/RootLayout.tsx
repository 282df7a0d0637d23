import type { ReactElement, ReactNode } from "react";
import { useAccountLocaleSync } from "@/hooks/account";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { useCatalogueSync } from "@/hooks/catalogue";
import { useEventScheduleQuery } from "@/hooks/eventSchedule";
import { useMapGraphQuery } from "@/hooks/map";
import { usePlanQuery } from "@/hooks/plan";
import { useCoverPrefetch } from "@/hooks/useCoverPrefetch";
import { useNotificationSync } from "@/hooks/useNotificationSync";
import { useSavedVenuesRestore } from "@/hooks/useSavedVenuesRestore";
import { DoubleTapGuard } from "@/ui/components/DoubleTapGuard";
import { SheetProvider } from "@/ui/components/SheetProvider";

type RootLayoutProps = { focusedRouteKey: string | undefined; children: ReactNode };

/** Wraps every screen. It is inside the navigation container, so sheets can navigate. */
export function RootLayout({ focusedRouteKey, children }: RootLayoutProps): ReactElement {
  return (
    <SheetProvider>
      {children}
      <DoubleTapGuard key={focusedRouteKey} />
      <BackgroundTasks />
    </SheetProvider>
  );
}

/** Runs the hooks that must be active whichever screen is open. */
function BackgroundTasks(): null {
  useAccountLocaleSync();
  useSavedVenuesRestore();
  useNotificationSync();
  useCatalogueSync();
  useCoverPrefetch();
  useEventScheduleQuery();
  useMapGraphQuery();
  useUpcomingBookingsQuery();
  usePlanQuery();
  return null;
}
