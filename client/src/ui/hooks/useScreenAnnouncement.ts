import { useIsFocused } from "@react-navigation/native";
import { useAnnouncement } from "./useAnnouncement";

/** `useAnnouncement` for a `message` that can change while its screen is in the background. */
export function useScreenAnnouncement(message: string | undefined): void {
  useAnnouncement(useIsFocused() ? message : undefined);
}
