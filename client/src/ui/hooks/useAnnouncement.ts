import { useEffect } from "react";
import { announceMessage } from "../announcer";

/** Speaks `message` when it appears or changes. `role="alert"` alone is silent on a phone. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
