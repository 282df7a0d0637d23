import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useVenuesQuery } from "@/hooks/catalogue";
import { bedroomFilterAtom } from "@/state/bedroomFilter";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { toggleItem } from "@/ui/toggleItem";
import { VenueList } from "../VenueList";
import { EnquiriesLink } from "./EnquiriesLink";
import { ResidenceFacts } from "./ResidenceFacts";

export function LivingSection(): ReactElement {
  const { t } = useTranslation();
  const [selectedCounts, setSelectedCounts] = useAtom(bedroomFilterAtom);
  const { data: venues = [] } = useVenuesQuery();
  const isFiltered = selectedCounts.length > 0;
  const bedroomCounts = new Set(venues.flatMap(venue => venue.residence?.bedrooms ?? []));
  const options = [...bedroomCounts].sort((first, second) => first - second);
  const residences = venues.filter(
    ({ residence }) => residence && (!isFiltered || selectedCounts.includes(residence.bedrooms)),
  );

  return (
    <>
      <ChipRow>
        {options.map(count => (
          <Chip
            key={count}
            label={t("living.bedroomCount", { count })}
            selected={selectedCounts.includes(count)}
            onPress={() => setSelectedCounts(toggleItem(selectedCounts, count))}
          />
        ))}
      </ChipRow>
      <VenueList
        section="living"
        venues={residences}
        filterKey={selectedCounts.join()}
        onReset={isFiltered ? () => setSelectedCounts([]) : undefined}
        notice={<EnquiriesLink />}
        renderCardFooter={({ residence }) => residence && <ResidenceFacts residence={residence} />}
      />
    </>
  );
}
