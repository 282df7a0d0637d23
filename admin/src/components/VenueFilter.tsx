import type { SelectProps } from "@mantine/core";
import type { ReactElement } from "react";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useVenueFilter } from "@/hooks/useVenueFilter";
import { VenueSelect } from "./VenueSelect";

/** The input of `useVenueFilter`. It is hidden from a member who has only one venue. */
export function VenueFilter(props: Omit<SelectProps, "data">): ReactElement | null {
  const { venues } = useCurrentMember();
  const { venueId = null, setVenueId } = useVenueFilter();
  if (venues.length < 2) return null;
  return <VenueSelect venues={venues} clearable value={venueId} onChange={setVenueId} {...props} />;
}
