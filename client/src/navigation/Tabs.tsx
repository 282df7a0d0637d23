import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { ResetOnSignOut } from "./ResetOnSignOut";
import { bookingsTab } from "./screens/bookings";
import { exploreTab, homeTab } from "./screens/directory";
import { mapTab } from "./screens/map";
import { planTab } from "./screens/plan";
import { TabBar } from "./TabBar";

export const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenLayout: ({ children }) => <ResetOnSignOut>{children}</ResetOnSignOut>,
  screenOptions: { headerShown: false },
  screens: {
    Home: homeTab,
    Explore: exploreTab,
    Map: mapTab,
    Plan: planTab,
    Bookings: bookingsTab,
  },
});
