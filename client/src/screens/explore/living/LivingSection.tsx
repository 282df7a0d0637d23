import type { ReactElement } from "react";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptySection } from "../EmptySection";

export function LivingSection(): ReactElement {
  return <EmptySection section="living" onRefresh={useVenuesQuery().refetch} />;
}
