import type { ReactElement } from "react";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptySection } from "../EmptySection";

export function FamilySection(): ReactElement {
  return <EmptySection section="family" onRefresh={useVenuesQuery().refetch} />;
}
