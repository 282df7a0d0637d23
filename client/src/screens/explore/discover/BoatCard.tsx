import Anchor from "lucide-react-native/icons/anchor";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EventListing } from "@/domain/events/listings";
import { useFormatters } from "@/hooks/formatters";
import { ActivityCard } from "../ActivityCard";
import { CardNote } from "../CardNote";

type BoatCardProps = { listing: EventListing; isCapacityLoading: boolean };

export function BoatCard({ listing, isCapacityLoading }: BoatCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { boat } = listing.event;

  return (
    <ActivityCard
      listing={listing}
      guestCount={1}
      isCapacityLoading={isCapacityLoading}
      badge={
        boat?.stepFreeBoarding
          ? { label: t("events.boat.stepFree"), tone: "success" }
          : { label: t("events.boat.notStepFree"), tone: "neutral" }
      }
    >
      {boat && (
        <CardNote
          icon={Anchor}
          color="discover"
          text={t("events.boat.boardingNote", { duration: formatDuration(boat.boardingMinutes) })}
        />
      )}
    </ActivityCard>
  );
}
