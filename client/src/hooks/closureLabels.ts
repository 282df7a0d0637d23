import type { Amenity, MapClosure } from "@meltem/api-client";
import { useTranslation } from "react-i18next";
import { joinFacts } from "@/domain/joinFacts";
import { getReopeningTime, listAmenityClosures } from "@/domain/routing/closures";
import { useFormatters } from "./formatters";
import { useActiveClosures, useMapGraphQuery } from "./map";

/** "Maintenance · Until Sat 12 June, 18:00" */
export function useFormatClosureDetails(): (closures: MapClosure[]) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return closures => {
    const reopensAt = getReopeningTime(closures);
    return joinFacts(
      closures.find(closure => closure.reason)?.reason,
      reopensAt
        ? t("directions.closure.until", { time: formatDateTime(reopensAt) })
        : t("directions.closure.indefinite"),
    );
  };
}

/** An amenity's hours and note, or its closure in their place while staff have closed it. */
export function useAmenityStatus(amenity: Pick<Amenity, "kind" | "mapNodeId" | "hours" | "note">): {
  isClosed: boolean;
  hours: string;
  note: string;
} {
  const { t } = useTranslation();
  const formatClosureDetails = useFormatClosureDetails();
  const edges = useMapGraphQuery().data?.edges ?? [];
  const closures = listAmenityClosures(amenity, edges, useActiveClosures());

  if (closures.length === 0) return { isClosed: false, hours: amenity.hours, note: amenity.note };
  return { isClosed: true, hours: t("amenities.closed"), note: formatClosureDetails(closures) };
}
