import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventRow } from "@/components/event/EventRow";
import { useEventListings } from "@/hooks/eventSchedule";
import { HeroScreen } from "@/ui/components/HeroScreen";

export function ProgrammeScreen({
  route,
}: StaticScreenProps<{ programmeId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listings } = useEventListings();

  return (
    <HeroScreen
      title={t("events.programme.title")}
      backLabel={t("common.back")}
      onBack={navigation.goBack}
      photos={[]}
    >
      {listings
        .filter(({ event }) => event.programmeId === route.params.programmeId)
        .map(listing => (
          <EventRow key={listing.id} listing={listing} />
        ))}
    </HeroScreen>
  );
}
