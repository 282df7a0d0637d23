/** How long a code must be out of the camera's view before it counts as a new scan. */
export const RESCAN_DELAY_MS = 2000;

interface Scan {
  code: string;
  timeMs: number;
  /** A request is running, or its outcome is on screen. */
  isPaused: boolean;
}

/**
 * The camera decodes a code many times a second. The returned predicate accepts it once, so that a
 * ticket that stays in view is not reported as used, nor checked in again after an undo.
 */
export function createScanFilter(): (scan: Scan) => boolean {
  let acceptedCode: string | null = null;
  let lastSeenMs = 0;

  return ({ code, timeMs, isPaused }) => {
    if (code === acceptedCode && (isPaused || timeMs - lastSeenMs < RESCAN_DELAY_MS)) {
      lastSeenMs = timeMs;
      return false;
    }
    if (isPaused || code === "") return false;
    acceptedCode = code;
    lastSeenMs = timeMs;
    return true;
  };
}
