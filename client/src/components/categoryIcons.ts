import type { EventCategory, VenueFeature } from "@meltem/api-client";
import type { LucideIcon } from "lucide-react-native";
import Accessibility from "lucide-react-native/icons/accessibility";
import Baby from "lucide-react-native/icons/baby";
import BedDouble from "lucide-react-native/icons/bed-double";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Drama from "lucide-react-native/icons/drama";
import Flower2 from "lucide-react-native/icons/flower-2";
import House from "lucide-react-native/icons/house";
import Music from "lucide-react-native/icons/music";
import Palette from "lucide-react-native/icons/palette";
import PawPrint from "lucide-react-native/icons/paw-print";
import Sailboat from "lucide-react-native/icons/sailboat";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Sunset from "lucide-react-native/icons/sunset";
import Ticket from "lucide-react-native/icons/ticket";
import Trophy from "lucide-react-native/icons/trophy";
import Utensils from "lucide-react-native/icons/utensils";
import type { ExploreSection } from "@/domain/exploreSections";

/** A section's name is also the name of its colour token. */
export const SECTION_ICONS: Record<ExploreSection, LucideIcon> = {
  stay: BedDouble,
  dine: Utensils,
  events: Ticket,
  shop: ShoppingBag,
  family: Baby,
  living: House,
  discover: Sailboat,
};

export const EVENT_CATEGORY_ICONS: Record<EventCategory, LucideIcon> = {
  concert: Music,
  cinema: Clapperboard,
  art: Palette,
  theatre: Drama,
  kids: Baby,
  sport: Trophy,
  wellness: Flower2,
};

export const VENUE_FEATURE_ICONS: Record<VenueFeature, LucideIcon> = {
  stepFree: Accessibility,
  petFriendly: PawPrint,
  childFriendly: Baby,
  seaView: Sunset,
};
