import type { Booking, BookingLimits, Event } from "@meltem/api-client";
import { useAtom } from "jotai";
import { useState } from "react";
import { hasAgeRange } from "@/domain/events/ageRange";
import {
  createInitialParty,
  getBookedParty,
  listKnownAges,
  type Party,
} from "@/domain/events/party";
import { childAgesAtom } from "@/state/childAges";

/** The form's party. If the phone remembers no ages yet, it remembers those entered here. */
export function useParty(
  event: Event,
  limits: BookingLimits,
  booking: Booking | undefined,
): [Party, (party: Party) => void] {
  const [savedAges, setSavedAges] = useAtom(childAgesAtom);
  const [shouldSaveAges] = useState(savedAges.length === 0 && hasAgeRange(event));
  const [party, setParty] = useState(() =>
    booking
      ? getBookedParty(booking)
      : createInitialParty(event, savedAges, limits.maxSessionGuests),
  );

  function updateParty(nextParty: Party): void {
    setParty(nextParty);
    if (shouldSaveAges) setSavedAges(listKnownAges(nextParty));
  }

  return [party, updateParty];
}
