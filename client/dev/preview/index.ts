import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { AccessibilityInfo } from "react-native";
import { Preview } from "./Preview";
import { simulateFontScale } from "./simulateFontScale";

// The client is compiled without the DOM's types, which a phone lacks.
declare const localStorage: { getItem(key: string): string | null };

const fontScale = localStorage.getItem("fontScale");
if (fontScale) simulateFontScale(Number(fontScale));

// A browser discards announcements. Logged, they show what a phone's screen reader would say.
AccessibilityInfo.announceForAccessibility = message => console.info("Announcement:", message);

// The sign-in popup redirects to this page, which then only passes the result to its opener.
const isSignInPopup = maybeCompleteAuthSession().type === "success";

if (!isSignInPopup) registerRootComponent(Preview);
