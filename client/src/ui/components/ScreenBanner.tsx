import type { ComponentProps, ReactElement } from "react";
import { useScreenAnnouncement } from "../hooks/useScreenAnnouncement";
import { Banner } from "./Banner";

/** A `Banner` that is announced while its screen is focused. */
export function ScreenBanner(props: ComponentProps<typeof Banner>): ReactElement {
  useScreenAnnouncement(props.message);
  return <Banner {...props} />;
}
