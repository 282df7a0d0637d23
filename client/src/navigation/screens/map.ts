import { zAmenityKind } from "@meltem/api-client/zod-app";
import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { createStackScreen } from "@react-navigation/stack";
import { AmenitiesScreen } from "@/screens/amenities/AmenitiesScreen";
import { GettingHereScreen } from "@/screens/arrival/GettingHereScreen";
import { DirectionsScreen } from "@/screens/directions/DirectionsScreen";
import { FocusedMapScreen, MapScreen } from "@/screens/map/MapScreen";

const positionParsers = { lat: Number, lon: Number };

export const mapTab = createBottomTabScreen({
  screen: MapScreen,
  linking: { path: "map", parse: positionParsers },
});

export const mapScreens = {
  FocusedMap: createStackScreen({
    screen: FocusedMapScreen,
    linking: { path: "map/focus", parse: positionParsers },
  }),
  Directions: createStackScreen({ screen: DirectionsScreen, linking: "directions" }),
  Amenities: createStackScreen({
    screen: AmenitiesScreen,
    linking: {
      path: "amenities",
      parse: { kind: (kind: string) => zAmenityKind.safeParse(kind).data },
    },
  }),
  GettingHere: createStackScreen({ screen: GettingHereScreen, linking: "getting-here" }),
};
