import type { ComponentProps } from "react";

/** Enough for the largest file that the server accepts, at under 1 Mbit/s. */
export const UPLOAD_TIMEOUT_MS = 300_000;

/** A file input fires no change event for the file that it already holds, so it is cleared first. */
export const RESELECTABLE_FILE_INPUT_PROPS: ComponentProps<"input"> = {
  onClick: event => {
    event.currentTarget.value = "";
  },
};
