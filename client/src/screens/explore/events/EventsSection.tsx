import type { ReactElement } from "react";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptySection } from "../EmptySection";

export function EventsSection(): ReactElement {
  return <EmptySection section="events" onRefresh={useVenuesQuery().refetch} />;
}
