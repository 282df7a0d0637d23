import type { CurrentMember, StaffRole, VenueType } from "@meltem/api-client";
import {
  BedDouble,
  CalendarClock,
  CalendarRange,
  ConciergeBell,
  History,
  type LucideIcon,
  MapIcon,
  MessagesSquare,
  Music,
  Newspaper,
  Sailboat,
  ScanLine,
  Store,
  Sun,
  Ticket,
  Users,
  Utensils,
} from "lucide-react";
import type { RouteObject } from "react-router";
import { hasMinimumRole } from "@/domain/roles";
import type { shell } from "@/locales/en/shell";
import { amenitiesRoutes } from "@/pages/amenities/routes";
import { articlesRoutes } from "@/pages/articles/routes";
import { auditRoutes } from "@/pages/audit/routes";
import { bookingsRoutes } from "@/pages/bookings/routes";
import { checkInRoutes } from "@/pages/checkIn/routes";
import { destinationRoutes } from "@/pages/destination/routes";
import { enquiriesRoutes } from "@/pages/enquiries/routes";
import { eventsRoutes } from "@/pages/events/routes";
import { programmesRoutes } from "@/pages/programmes/routes";
import { roomsRoutes } from "@/pages/rooms/routes";
import { sessionsRoutes } from "@/pages/sessions/routes";
import { siteMapRoutes } from "@/pages/siteMap/routes";
import { tablesRoutes } from "@/pages/tables/routes";
import { teamRoutes } from "@/pages/team/routes";
import { todayRoutes } from "@/pages/today/routes";
import { venuesRoutes } from "@/pages/venues/routes";

export type SectionName = keyof typeof shell.sections;

interface Section {
  name: SectionName;
  path: string;
  icon: LucideIcon;
  minimumRole: StaffRole;
  /** The sidebar shows the section to a manager only if they run a venue of this type. */
  venueType?: VenueType;
  /** Relative to `path`. */
  routes: RouteObject[];
}

interface SectionGroup {
  name: keyof typeof shell.groups;
  sections: Section[];
}

export const SECTION_GROUPS: SectionGroup[] = [
  {
    name: "dailyWork",
    sections: [
      { name: "today", path: "/today", icon: Sun, minimumRole: "manager", routes: todayRoutes },
      {
        name: "bookings",
        path: "/bookings",
        icon: Ticket,
        minimumRole: "manager",
        routes: bookingsRoutes,
      },
      {
        name: "checkIn",
        path: "/check-in",
        icon: ScanLine,
        minimumRole: "door",
        routes: checkInRoutes,
      },
      {
        name: "enquiries",
        path: "/enquiries",
        icon: MessagesSquare,
        minimumRole: "manager",
        venueType: "residence",
        routes: enquiriesRoutes,
      },
    ],
  },
  {
    name: "availability",
    sections: [
      {
        name: "rooms",
        path: "/rooms",
        icon: BedDouble,
        minimumRole: "manager",
        venueType: "hotel",
        routes: roomsRoutes,
      },
      {
        name: "tables",
        path: "/tables",
        icon: Utensils,
        minimumRole: "manager",
        venueType: "restaurant",
        routes: tablesRoutes,
      },
      {
        name: "sessions",
        path: "/sessions",
        icon: CalendarClock,
        minimumRole: "manager",
        routes: sessionsRoutes,
      },
    ],
  },
  {
    name: "content",
    sections: [
      {
        name: "venues",
        path: "/venues",
        icon: Store,
        minimumRole: "manager",
        routes: venuesRoutes,
      },
      {
        name: "events",
        path: "/events",
        icon: Music,
        minimumRole: "manager",
        routes: eventsRoutes,
      },
      {
        name: "programmes",
        path: "/programmes",
        icon: CalendarRange,
        minimumRole: "administrator",
        routes: programmesRoutes,
      },
      {
        name: "articles",
        path: "/articles",
        icon: Newspaper,
        minimumRole: "administrator",
        routes: articlesRoutes,
      },
      {
        name: "amenities",
        path: "/amenities",
        icon: ConciergeBell,
        minimumRole: "administrator",
        routes: amenitiesRoutes,
      },
      {
        name: "destination",
        path: "/destination",
        icon: Sailboat,
        minimumRole: "administrator",
        routes: destinationRoutes,
      },
      {
        name: "siteMap",
        path: "/site-map",
        icon: MapIcon,
        minimumRole: "administrator",
        routes: siteMapRoutes,
      },
    ],
  },
  {
    name: "administration",
    sections: [
      {
        name: "team",
        path: "/team",
        icon: Users,
        minimumRole: "administrator",
        routes: teamRoutes,
      },
      {
        name: "audit",
        path: "/audit-log",
        icon: History,
        minimumRole: "administrator",
        routes: auditRoutes,
      },
    ],
  },
];

type MemberAccess = Pick<CurrentMember, "role" | "venues">;

export function listSidebarGroups(member: MemberAccess): SectionGroup[] {
  return SECTION_GROUPS.map(({ name, sections }) => ({
    name,
    sections: sections.filter(section => isSectionListed(section, member)),
  })).filter(group => group.sections.length > 0);
}

function isSectionListed({ minimumRole, venueType }: Section, member: MemberAccess): boolean {
  if (member.role === "administrator") return true;
  const hasVenue = !venueType || member.venues.some(venue => venue.type === venueType);
  return hasVenue && hasMinimumRole(member.role, minimumRole);
}
