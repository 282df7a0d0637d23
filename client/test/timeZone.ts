import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of process.env, and Date reads only the original.
const environment = runInThisContext("process.env");
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Moves the phone to an IANA time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  environment.TZ = timeZone;
}
