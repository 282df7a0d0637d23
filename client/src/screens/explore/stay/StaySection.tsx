import type { ReactElement } from "react";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptySection } from "../EmptySection";

export function StaySection(): ReactElement {
  return <EmptySection section="stay" onRefresh={useVenuesQuery().refetch} />;
}
