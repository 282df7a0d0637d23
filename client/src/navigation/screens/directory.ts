import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { ExploreScreen } from "@/screens/explore/ExploreScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";

export const homeTab = createBottomTabScreen({ screen: HomeScreen, linking: "" });
export const exploreTab = createBottomTabScreen({ screen: ExploreScreen, linking: "explore" });

export const directoryScreens = {};
