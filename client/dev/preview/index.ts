import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { Preview } from "./Preview";

// The sign-in popup redirects to this page, which then only passes the result to its opener.
const isSignInPopup = maybeCompleteAuthSession().type === "success";

if (!isSignInPopup) registerRootComponent(Preview);
