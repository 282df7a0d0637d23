import type { BoatDetails, Venue } from "@meltem/api-client";
import { useAtomValue } from "jotai";
import Accessibility from "lucide-react-native/icons/accessibility";
import Anchor from "lucide-react-native/icons/anchor";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScheduledSession } from "@/domain/events/sessions";
import { getMinutesBetween } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { stepFreeAtom } from "@/state/stepFree";
import { FactRow } from "@/ui/components/FactRow";
import { Notice } from "@/ui/components/Notice";

type BoatFactsProps = { boat: BoatDetails; pier: Venue; session: ScheduledSession | undefined };

export function BoatFacts({ boat, pier, session }: BoatFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isStepFree = boat.stepFreeBoarding;
  const prefersStepFree = useAtomValue(stepFreeAtom);

  return (
    <>
      <View>
        <FactRow
          icon={Anchor}
          iconColor="discover"
          label={t("events.boat.pier")}
          value={pier.name}
        />
        <FactRow
          icon={Clock}
          iconColor="discover"
          label={t("events.boat.boarding")}
          value={t("events.boat.boardingLead", { duration: formatDuration(boat.boardingMinutes) })}
        />
        {session && (
          <FactRow
            icon={Timer}
            iconColor="discover"
            label={t("events.boat.duration")}
            value={formatDuration(getMinutesBetween(session.startsAt, session.endsAt))}
          />
        )}
        <FactRow
          icon={isStepFree ? Accessibility : Footprints}
          iconColor={isStepFree ? "success" : "warning"}
          label={t("events.boat.access")}
          value={t(isStepFree ? "events.boat.stepFree" : "events.boat.notStepFree")}
        />
      </View>
      {prefersStepFree && !isStepFree && (
        <Notice tone="warning" message={t("events.boat.stepsWarning")} />
      )}
    </>
  );
}
