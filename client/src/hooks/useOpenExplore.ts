import { useNavigation } from "@react-navigation/native";
import type { ExploreSection } from "@/domain/exploreSections";

/** Returns a function that goes back to the tabs and shows a section of Explore. */
export function useOpenExplore(): (section: ExploreSection) => void {
  const navigation = useNavigation();
  return tab => navigation.navigate("Tabs", { screen: "Explore", params: { tab } }, { pop: true });
}
