import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import { addEventListener, createURL, getInitialURL } from "expo-linking";
import type { NotificationCenter } from "@/services/NotificationCenter";

type Linking = Pick<
  LinkingOptions<ParamListBase>,
  "prefixes" | "getStateFromPath" | "getInitialURL" | "subscribe"
> & {
  config: { initialRouteName: string };
};

/** React Navigation skips a param's parser if the param is repeated or has no value. */
function normalizeQuery(path: string): string {
  const queryIndex = path.indexOf("?");
  if (queryIndex === -1) return path;
  const params = [...new URLSearchParams(path.slice(queryIndex))].filter(
    ([, value]) => value !== "",
  );
  return `${path.slice(0, queryIndex)}?${new URLSearchParams(Object.fromEntries(params))}`;
}

/** Opens deep links and tapped notifications, in the running app and from a cold start. */
export function createLinking(notificationCenter: NotificationCenter): Linking {
  let isLaunchUrlConsumed = false;

  return {
    // The second prefix is Expo Go's.
    prefixes: ["meltem://", createURL("/")],
    // A linked screen opens above the tabs, so that it has a screen to go back to.
    config: { initialRouteName: "Tabs" },
    getStateFromPath: (path, config) => getStateFromPath(normalizeQuery(path), config),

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
