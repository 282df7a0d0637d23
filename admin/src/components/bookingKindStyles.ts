import type { MantineColor } from "@mantine/core";
import type { BookingKind } from "@meltem/api-client";
import { BedDouble, Gift, type LucideIcon, Music, Sailboat, Utensils } from "lucide-react";

export const BOOKING_KIND_STYLES: Record<BookingKind, { icon: LucideIcon; color: MantineColor }> = {
  room: { icon: BedDouble, color: "violet" },
  table: { icon: Utensils, color: "orange" },
  event: { icon: Music, color: "pink" },
  package: { icon: Gift, color: "blue" },
  boat: { icon: Sailboat, color: "teal" },
};
