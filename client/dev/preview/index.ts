import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { AccessibilityInfo } from "react-native";
import { Preview } from "./Preview";

// A browser discards announcements. Logged, they show what a phone's screen reader would say.
AccessibilityInfo.announceForAccessibility = message => console.info("Announcement:", message);

// The sign-in popup redirects to this page, which then only passes the result to its opener.
const isSignInPopup = maybeCompleteAuthSession().type === "success";

if (!isSignInPopup) registerRootComponent(Preview);
