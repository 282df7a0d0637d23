import {
  boolean,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import {
  createdAtColumn,
  type LocalizedText,
  locationColumns,
  photosColumn,
  versionColumn,
} from "./columns.js";

/** An `attraction` hosts events and belongs to no other type: a stage, a gallery, a court. */
export const venueTypeEnum = pgEnum("venue_type", [
  "hotel",
  "restaurant",
  "bar",
  "cafe",
  "shop",
  "family",
  "residence",
  "boat",
  "attraction",
]);

export const VENUE_CATEGORIES = [
  "luxury",
  "boutique",
  "design",
  "fineDining",
  "casual",
  "meyhane",
  "streetFood",
  "cocktails",
  "wine",
  "coffee",
  "tea",
  "desserts",
  "fashion",
  "beauty",
  "home",
  "lifestyle",
  "workshop",
  "play",
  "stage",
  "gallery",
  "sport",
  "wellness",
  "viewpoint",
] as const;

export const CUISINES = [
  "aegean",
  "turkish",
  "seafood",
  "grill",
  "mediterranean",
  "italian",
  "french",
  "japanese",
  "chinese",
  "mexican",
  "vegetarian",
] as const;

export const VENUE_FEATURES = ["stepFree", "petFriendly", "childFriendly", "seaView"] as const;

export interface OpeningPeriod {
  opens: string;
  closes: string;
  closesNextDay: boolean;
}

export interface OpeningHour extends OpeningPeriod {
  /** 0 is Sunday. */
  weekday: number;
}

/** Replaces the weekly periods that start on `date`. With no periods, the venue is closed. */
export interface OpeningException {
  date: string;
  label: LocalizedText;
  periods: OpeningPeriod[];
}

export interface ResidenceDetails {
  sizeM2: number;
  bedrooms: number;
  bathrooms: number;
  features: LocalizedText[];
}

export const venues = pgTable("venues", {
  id: uuid().primaryKey().defaultRandom(),
  type: venueTypeEnum().notNull(),
  name: jsonb().$type<LocalizedText>().notNull(),
  description: jsonb().$type<LocalizedText>().notNull(),
  news: jsonb().$type<LocalizedText>(),
  category: text({ enum: VENUE_CATEGORIES }).array().notNull().default([]),
  cuisine: text({ enum: CUISINES }).array().notNull().default([]),
  features: text({ enum: VENUE_FEATURES }).array().notNull().default([]),
  /** 1 to 4. */
  priceLevel: smallint(),
  photos: photosColumn,
  ...locationColumns,
  phone: text().notNull(),
  email: text().notNull(),
  openingHours: jsonb().$type<OpeningHour[]>().notNull().default([]),
  openingExceptions: jsonb().$type<OpeningException[]>().notNull().default([]),
  bookable: boolean().notNull().default(false),
  featured: boolean().notNull().default(false),
  /** Used for hotels only, as is `checkOutTime`. */
  checkInTime: text().notNull().default("15:00"),
  checkOutTime: text().notNull().default("12:00"),
  /** The inclusive age range of a family venue. */
  ageMin: smallint(),
  ageMax: smallint(),
  residence: jsonb().$type<ResidenceDetails>(),
  archivedAt: timestamp({ withTimezone: true }),
  version: versionColumn,
  createdAt: createdAtColumn,
});

export type VenueRow = typeof venues.$inferSelect;
