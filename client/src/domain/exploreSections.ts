import { z } from "zod";

export const EXPLORE_SECTIONS = [
  "stay",
  "dine",
  "events",
  "shop",
  "family",
  "living",
  "discover",
] as const;

export type ExploreSection = (typeof EXPLORE_SECTIONS)[number];

export const DEFAULT_EXPLORE_SECTION: ExploreSection = "dine";

/** A link's unknown value is the default section. */
export const exploreSectionSchema = z.enum(EXPLORE_SECTIONS).catch(DEFAULT_EXPLORE_SECTION);
