import type { ReactElement } from "react";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptySection } from "../EmptySection";

export function ShopSection(): ReactElement {
  return <EmptySection section="shop" onRefresh={useVenuesQuery().refetch} />;
}
