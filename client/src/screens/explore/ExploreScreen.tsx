import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import Search from "lucide-react-native/icons/search";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  DEFAULT_EXPLORE_SECTION,
  EXPLORE_SECTIONS,
  type ExploreSection,
} from "@/domain/exploreSections";
import { useOpenExplore } from "@/hooks/navigation";
import { IconButton } from "@/ui/components/IconButton";
import { Screen } from "@/ui/components/Screen";
import { Tabs } from "@/ui/components/Tabs";
import { TitleHeader } from "@/ui/components/TitleHeader";
import { DineSection } from "./dine/DineSection";
import { DiscoverSection } from "./discover/DiscoverSection";
import { EventsSection } from "./events/EventsSection";
import { FamilySection } from "./family/FamilySection";
import { LivingSection } from "./living/LivingSection";
import { ShopSection } from "./shop/ShopSection";
import { StaySection } from "./stay/StaySection";

const SECTION_COMPONENTS: Record<ExploreSection, ComponentType> = {
  stay: StaySection,
  dine: DineSection,
  events: EventsSection,
  shop: ShopSection,
  family: FamilySection,
  living: LivingSection,
  discover: DiscoverSection,
};

export function ExploreScreen({
  route,
}: StaticScreenProps<{ tab?: ExploreSection } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openExplore = useOpenExplore();
  const section = route.params?.tab ?? DEFAULT_EXPLORE_SECTION;
  const Section = SECTION_COMPONENTS[section];
  const options = EXPLORE_SECTIONS.map(value => ({
    value,
    label: t(`catalogue.sections.${value}`),
  }));

  return (
    <Screen>
      <TitleHeader
        flush
        title={t("common.tabs.explore")}
        actions={
          <>
            <IconButton
              icon={Heart}
              aria-label={t("venue.saved.title")}
              onPress={() => navigation.navigate("Saved")}
            />
            <IconButton
              icon={Search}
              aria-label={t("search.title")}
              onPress={() => navigation.navigate("Search")}
            />
          </>
        }
      >
        <Tabs options={options} value={section} onChange={openExplore} />
      </TitleHeader>
      <Section />
    </Screen>
  );
}
