import type { VenueType } from "@meltem/api-client";
import {
  Baby,
  BedDouble,
  Coffee,
  House,
  type LucideIcon,
  Martini,
  Sailboat,
  ShoppingBag,
  Ticket,
  Utensils,
} from "lucide-react";

export const VENUE_TYPE_STYLES: Record<VenueType, { icon: LucideIcon; color: string }> = {
  hotel: { icon: BedDouble, color: "violet" },
  restaurant: { icon: Utensils, color: "orange" },
  bar: { icon: Martini, color: "orange" },
  cafe: { icon: Coffee, color: "orange" },
  shop: { icon: ShoppingBag, color: "green" },
  family: { icon: Baby, color: "red" },
  residence: { icon: House, color: "gray" },
  boat: { icon: Sailboat, color: "teal" },
  attraction: { icon: Ticket, color: "pink" },
};
