import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { setAnnouncer } from "@/ui/announcer";
import { Preview } from "./Preview";

// A browser discards announcements. Logged, they show what a phone's screen reader would say.
setAnnouncer({ announceForAccessibility: message => console.info("Announcement:", message) });

// The sign-in popup redirects to this page, which then only passes the result to its opener.
const isSignInPopup = maybeCompleteAuthSession().type === "success";

if (!isSignInPopup) registerRootComponent(Preview);
