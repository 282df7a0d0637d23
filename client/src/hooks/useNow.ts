import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { MINUTE_MS } from "@/domain/time";

/** The current time, updated at the start of each minute and on returning to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => focusManager.subscribe(() => setNow(new Date())), []);

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
