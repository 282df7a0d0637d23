import {
  createStackNavigator,
  createStackScreen,
  TransitionPresets,
} from "@react-navigation/stack";
import { signInReasonSchema } from "@/domain/signInReason";
import { SignInScreen } from "@/screens/signIn/SignInScreen";
import { ResetOnSignOut } from "./ResetOnSignOut";
import { RootLayout } from "./RootLayout";
import { accountScreens } from "./screens/account";
import { bookingsScreens } from "./screens/bookings";
import { directoryScreens } from "./screens/directory";
import { eventsScreens } from "./screens/events";
import { livingScreens } from "./screens/living";
import { mapScreens } from "./screens/map";
import { planScreens } from "./screens/plan";
import { stayScreens } from "./screens/stay";
import { tablesScreens } from "./screens/tables";
import { Tabs } from "./Tabs";

export const RootStack = createStackNavigator({
  layout: ({ state, children }) => (
    <RootLayout focusedRouteKey={state.routes[state.index]?.key}>{children}</RootLayout>
  ),
  // The tabs reset their own screens, since a remounted navigator would lose its selected tab.
  screenLayout: ({ route, children }) =>
    route.name === "Tabs" ? children : <ResetOnSignOut>{children}</ResetOnSignOut>,
  // Screens draw their own headers, and scroll inside a card of the window's height.
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens: {
    Tabs,
    ...directoryScreens,
    ...stayScreens,
    ...tablesScreens,
    ...eventsScreens,
    ...bookingsScreens,
    ...mapScreens,
    ...planScreens,
    ...livingScreens,
    ...accountScreens,
    SignIn: createStackScreen({
      screen: SignInScreen,
      linking: { path: "sign-in", parse: { reason: signInReasonSchema.parse } },
      options: { presentation: "modal", ...TransitionPresets.ModalSlideFromBottomIOS },
    }),
  },
});

type RootStackType = typeof RootStack;

// Types useNavigation() in every screen from the screens' own props.
declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
