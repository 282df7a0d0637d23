import { AccessibilityInfo } from "react-native";

type Announcer = Pick<typeof AccessibilityInfo, "announceForAccessibility">;

let announcer: Announcer = AccessibilityInfo;

/** For an entry point whose platform has no screen reader announcements. */
export function setAnnouncer(replacement: Announcer): void {
  announcer = replacement;
}

export function announceMessage(message: string): void {
  announcer.announceForAccessibility(message);
}
