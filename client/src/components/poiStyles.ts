import type { AmenityKind, VenueType } from "@meltem/api-client";
import type { LucideIcon } from "lucide-react-native";
import Accessibility from "lucide-react-native/icons/accessibility";
import Anchor from "lucide-react-native/icons/anchor";
import Baby from "lucide-react-native/icons/baby";
import Banknote from "lucide-react-native/icons/banknote";
import BedDouble from "lucide-react-native/icons/bed-double";
import BriefcaseMedical from "lucide-react-native/icons/briefcase-medical";
import Coffee from "lucide-react-native/icons/coffee";
import EvCharger from "lucide-react-native/icons/ev-charger";
import House from "lucide-react-native/icons/house";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Martini from "lucide-react-native/icons/martini";
import MoonStar from "lucide-react-native/icons/moon-star";
import PackageSearch from "lucide-react-native/icons/package-search";
import Sailboat from "lucide-react-native/icons/sailboat";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import SquareParking from "lucide-react-native/icons/square-parking";
import Ticket from "lucide-react-native/icons/ticket";
import Toilet from "lucide-react-native/icons/toilet";
import Utensils from "lucide-react-native/icons/utensils";
import Wifi from "lucide-react-native/icons/wifi";
import type { Poi } from "@/domain/map/poi";
import type { ColorName } from "@/ui/tokens";

export interface PoiStyle {
  icon: LucideIcon;
  color: ColorName;
}

export const VENUE_TYPE_STYLES: Record<VenueType, PoiStyle> = {
  hotel: { icon: BedDouble, color: "stay" },
  restaurant: { icon: Utensils, color: "dine" },
  bar: { icon: Martini, color: "dine" },
  cafe: { icon: Coffee, color: "dine" },
  shop: { icon: ShoppingBag, color: "shop" },
  family: { icon: Baby, color: "family" },
  residence: { icon: House, color: "living" },
  boat: { icon: Sailboat, color: "discover" },
  attraction: { icon: Ticket, color: "events" },
};

export const AMENITY_ICONS: Record<AmenityKind, LucideIcon> = {
  toilets: Toilet,
  info: Info,
  firstaid: BriefcaseMedical,
  babychange: Baby,
  atm: Banknote,
  stepfree: Accessibility,
  wifi: Wifi,
  prayer: MoonStar,
  lostfound: PackageSearch,
  parking: SquareParking,
  valet: KeyRound,
  ev: EvCharger,
  pier: Anchor,
};

export function getPoiStyle(poi: Poi): PoiStyle {
  if (poi.type === "amenity") return { icon: AMENITY_ICONS[poi.kind], color: "accent" };
  return VENUE_TYPE_STYLES[poi.type];
}
