import type { ReactElement } from "react";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptySection } from "../EmptySection";

export function DiscoverSection(): ReactElement {
  return <EmptySection section="discover" onRefresh={useVenuesQuery().refetch} />;
}
