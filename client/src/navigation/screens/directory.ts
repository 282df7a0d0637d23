import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { createStackScreen } from "@react-navigation/stack";
import { exploreSectionSchema } from "@/domain/exploreSections";
import { ExploreScreen } from "@/screens/explore/ExploreScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { SavedScreen } from "@/screens/saved/SavedScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import { VenueDetailScreen } from "@/screens/venue/VenueDetailScreen";

export const homeTab = createBottomTabScreen({ screen: HomeScreen, linking: "" });

export const exploreTab = createBottomTabScreen({
  screen: ExploreScreen,
  linking: { path: "explore", parse: { tab: exploreSectionSchema.parse } },
});

export const directoryScreens = {
  VenueDetail: createStackScreen({
    screen: VenueDetailScreen,
    linking: "venues/:venueId",
    getId: ({ params }) => params.venueId,
  }),
  Search: createStackScreen({ screen: SearchScreen, linking: "search" }),
  Saved: createStackScreen({ screen: SavedScreen, linking: "saved" }),
};
