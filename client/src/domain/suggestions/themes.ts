import type { ActivityType, SuggestedDay, SuggestedStop, ThemeName } from "./types";

export interface Theme {
  name: ThemeName;
  /** The day needs one stop for each entry, or it would not deserve its name. */
  requiredTypes: ActivityType[];
  /** What may fill the rest of a long day. */
  optionalTypes: ActivityType[];
}

/** In order of preference. A party without children has no candidates for the family types. */
export const THEMES: Theme[] = [
  { name: "classic", requiredTypes: ["workshop", "boat", "play"], optionalTypes: ["package"] },
  { name: "creative", requiredTypes: ["workshop"], optionalTypes: ["workshop", "package"] },
  { name: "sea", requiredTypes: ["boat"], optionalTypes: ["play", "package", "boat"] },
  { name: "play", requiredTypes: ["play"], optionalTypes: ["play", "package"] },
  { name: "culture", requiredTypes: ["culture"], optionalTypes: ["culture"] },
  { name: "active", requiredTypes: ["sport"], optionalTypes: ["sport", "boat"] },
  { name: "relaxed", requiredTypes: [], optionalTypes: ["package"] },
];

/** The day's stops by importance: what it is named after, other activities, meals, walk-ins. */
export function listHighlights({ theme, stops }: SuggestedDay): SuggestedStop[] {
  const mainType = THEMES.find(({ name }) => name === theme)?.requiredTypes[0];
  const rankedStops = [
    ...stops.filter(stop => stop.type === mainType),
    ...stops.filter(stop => stop.event),
    ...stops.filter(stop => stop.meal),
    ...stops,
  ];
  return [...new Set(rankedStops)];
}
