import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { addEventListener, createURL, getInitialURL } from "expo-linking";
import type { NotificationCenter } from "@/services/NotificationCenter";

type Linking = Pick<LinkingOptions<ParamListBase>, "prefixes" | "getInitialURL" | "subscribe"> & {
  config: { initialRouteName: string };
};

/** Opens deep links and tapped notifications, in the running app and from a cold start. */
export function createLinking(notificationCenter: NotificationCenter): Linking {
  let isLaunchUrlConsumed = false;

  return {
    // The second prefix is Expo Go's.
    prefixes: ["meltem://", createURL("/")],
    // A linked screen opens above the tabs, so that it has a screen to go back to.
    config: { initialRouteName: "Tabs" },

    getInitialURL() {
      // A restart after a crash opens Home, since the linked screen may be the one that crashed.
      if (isLaunchUrlConsumed) return null;
      isLaunchUrlConsumed = true;
      return notificationCenter.consumeLaunchUrl() ?? getInitialURL();
    },

    subscribe(openUrl) {
      const linkSubscription = addEventListener("url", ({ url }) => openUrl(url));
      const unsubscribeFromNotifications = notificationCenter.onOpen(openUrl);
      return () => {
        linkSubscription.remove();
        unsubscribeFromNotifications();
      };
    },
  };
}
