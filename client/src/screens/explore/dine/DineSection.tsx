import type { ReactElement } from "react";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptySection } from "../EmptySection";

export function DineSection(): ReactElement {
  return <EmptySection section="dine" onRefresh={useVenuesQuery().refetch} />;
}
