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
import { SheetProvider } from "@/ui/components/SheetProvider";

/** Wraps every screen. It is inside the navigation container, so sheets can navigate. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <SheetProvider>
      {children}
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
