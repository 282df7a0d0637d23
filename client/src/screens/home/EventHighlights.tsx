import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Carousel } from "@/components/Carousel";
import { EventCard } from "@/components/event/EventCard";
import { ProgrammeCard } from "@/components/event/ProgrammeCard";
import type { EventListing } from "@/domain/events/listings";
import { findCurrentProgramme, listWeekEvents } from "@/domain/home/highlights";
import { getIstanbulDate } from "@/domain/time";
import { useProgrammesQuery } from "@/hooks/catalogue";
import { useOpenExplore } from "@/hooks/navigation";
import { useNow } from "@/hooks/useNow";
import { HomeSection } from "./HomeSection";

export function EventHighlights({ listings }: { listings: EventListing[] }): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const today = getIstanbulDate(useNow());
  const weekListings = listWeekEvents(listings, today);
  const programme = findCurrentProgramme(useProgrammesQuery().data ?? [], today);

  return (
    <>
      {weekListings.length > 0 && (
        <HomeSection title={t("home.thisWeek")} onSeeAll={() => openExplore("events")}>
          <Carousel
            items={weekListings}
            renderCard={listing => <EventCard listing={listing} style={styles.card} />}
          />
        </HomeSection>
      )}
      {programme && (
        <HomeSection
          title={t(programme.startDate <= today ? "home.currentProgramme" : "home.nextProgramme")}
        >
          <ProgrammeCard programme={programme} style={styles.programme} />
        </HomeSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  programme: { minHeight: 180 },
});
