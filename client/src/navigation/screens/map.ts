import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { MapScreen } from "@/screens/map/MapScreen";

export const mapTab = createBottomTabScreen({ screen: MapScreen, linking: "map" });

export const mapScreens = {};
