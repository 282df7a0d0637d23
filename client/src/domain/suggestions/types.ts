import type {
  BookingLimits,
  Event,
  EventSession,
  Meal,
  PlanItem,
  SeatBookingRequest,
  TableSlot,
  Venue,
} from "@meltem/api-client";
import type { MinuteRange } from "../plan/minuteRange";
import type { FindWalk } from "../routing/walk";
import type { IsoDate } from "../time";

export type MealType = "breakfast" | "lunch" | "dinner";
export type ActivityType = "workshop" | "play" | "package" | "boat" | "culture" | "sport";
export type WalkInType = "treat" | "cafe" | "drink" | "sight" | "shop";
export type StopType = MealType | ActivityType | WalkInType;

export type ThemeName = "classic" | "creative" | "sea" | "play" | "culture" | "active" | "relaxed";

/** The visitor's choices. The range runs from arrival to departure. */
export interface SuggestionCriteria extends MinuteRange {
  date: IsoDate;
  adultCount: number;
  childAges: number[];
  stepFree: boolean;
}

/** A venue or an amenity. */
export type Waypoint = Pick<Venue, "lat" | "lon" | "mapNodeId">;

export interface SuggestionInput {
  criteria: SuggestionCriteria;
  now: Date;
  limits: BookingLimits;
  venues: Venue[];
  events: Event[];
  /** The sessions and table slots of `criteria.date`. */
  sessions: EventSession[];
  slots: TableSlot[];
  /** What the day already holds. Every suggestion keeps these items as they are. */
  existingItems: PlanItem[];
  /** Where the visit starts and ends. */
  entrance: Waypoint | undefined;
  /** Must honour `criteria.stepFree`. */
  findWalk: FindWalk;
}

export interface SuggestedStop extends MinuteRange {
  /** The session's or table slot's id, or for a walk-in the venue's. */
  id: string;
  type: StopType;
  venue: Venue;
  event?: Event;
  meal?: Meal;
  /** Undefined for a walk-in. */
  request?: SeatBookingRequest;
}

export interface SuggestedDay {
  theme: ThemeName;
  /** The new stops, in order of start. */
  stops: SuggestedStop[];
}
