import type { MapEdge } from "@meltem/api-client";
import Construction from "lucide-react-native/icons/construction";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Directions } from "@/domain/routing/directions";
import { useFormatClosureDetails } from "@/hooks/closureLabels";
import { useActiveClosures } from "@/hooks/map";
import { Notice } from "@/ui/components/Notice";

/** One notice for each closed lift or path that changed the route. */
export function ClosureNotices({ directions }: { directions: Directions }): ReactElement[] {
  const { t } = useTranslation();
  const formatClosureDetails = useFormatClosureDetails();
  const activeClosures = useActiveClosures();
  const { route, blockingEdges } = directions;

  function getName({ name, kind }: MapEdge): string {
    return name ?? t(`directions.closure.unnamed.${kind}`);
  }

  return [...new Set(blockingEdges.map(getName))].map(name => {
    const edgeIds = blockingEdges.filter(edge => getName(edge) === name).map(edge => edge.id);
    const closures = activeClosures.filter(closure => edgeIds.includes(closure.edgeId));

    return (
      <Notice
        key={name}
        tone="warning"
        icon={Construction}
        title={t(route ? "directions.closure.rerouted" : "directions.closure.closed", { name })}
        message={formatClosureDetails(closures)}
      />
    );
  });
}
