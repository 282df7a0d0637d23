import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isAgeInRange } from "@/domain/events/ageRange";
import { formatAgeRange, joinAges } from "@/domain/events/eventLabels";
import { getMinimumGuestCount } from "@/domain/events/familyFilters";
import type { EventListing } from "@/domain/events/listings";
import { joinFacts } from "@/domain/joinFacts";
import { ActivityCard } from "../ActivityCard";
import { CardNote } from "../CardNote";

type FamilyCardProps = { listing: EventListing; childAges: number[]; isCapacityLoading: boolean };

export function FamilyCard({
  listing,
  childAges,
  isCapacityLoading,
}: FamilyCardProps): ReactElement {
  const { t } = useTranslation();
  const { event } = listing;
  const rangeLabel = formatAgeRange(event, t) ?? t("family.ages.all");
  const excludedAges = childAges.filter(age => !isAgeInRange(age, event));

  return (
    <ActivityCard
      listing={listing}
      guestCount={getMinimumGuestCount(event, childAges)}
      isCapacityLoading={isCapacityLoading}
      badge={{ label: rangeLabel, tone: "warning" }}
    >
      {excludedAges.length > 0 && (
        <CardNote
          icon={TriangleAlert}
          color="warning"
          text={t("family.partialMatch", {
            count: excludedAges.length,
            ages: joinAges(excludedAges, t),
          })}
        />
      )}
      {event.items.length > 0 && (
        <CardNote icon={Check} color="success" text={joinFacts(...event.items)} />
      )}
    </ActivityCard>
  );
}
