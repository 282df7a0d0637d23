import type { Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ExploreSection } from "@/domain/exploreSections";
import type { IsoDate } from "@/domain/time";

/** Returns a function that goes back to the tabs and shows a section of Explore. */
export function useOpenExplore(): (section: ExploreSection) => void {
  const navigation = useNavigation();
  return tab => navigation.navigate("Tabs", { screen: "Explore", params: { tab } }, { pop: true });
}

/** Returns a function that shows a day in the Plan tab, closing any screens above the tabs. */
export function useOpenPlan(): (date: IsoDate) => void {
  const navigation = useNavigation();
  return date => navigation.navigate("Tabs", { screen: "Plan", params: { date } }, { pop: true });
}

/** Returns a function that opens the detail screen for the venue's type. */
export function useOpenVenue(): (venue: Pick<Venue, "id" | "type">) => void {
  const navigation = useNavigation();
  return venue =>
    navigation.navigate(venue.type === "residence" ? "Residence" : "VenueDetail", {
      venueId: venue.id,
    });
}
