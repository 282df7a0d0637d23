import type { Amenity, Article, Event, Photo, Venue } from "@meltem/api-client";
import type { i18n as I18n, TFunction } from "i18next";
import { LOCALES, type Locale } from "@/core/i18n";
import { joinFacts } from "../joinFacts";
import { listVenueTags } from "../venueLabels";

export interface SearchCatalogue {
  venues: Venue[];
  events: Event[];
  amenities: Amenity[];
  articles: Article[];
}

export type SearchEntry = {
  id: string;
  title: string;
  subtitle: string;
  /** Labels and synonyms that find the entry without being part of its text. */
  keywords: string;
  description: string;
  photo?: Photo;
} & (
  | { kind: "venue"; venue: Venue }
  | { kind: "amenity"; amenity: Amenity }
  | { kind: "event" | "article" }
);

function listVenueKeywords(venue: Venue, t: TFunction): string[] {
  return [
    t(`search.synonyms.venueTypes.${venue.type}`),
    ...listVenueTags(venue, t),
    ...venue.cuisine.map(cuisine => t(`search.synonyms.cuisines.${cuisine}`)),
    ...venue.features.map(feature => t(`search.synonyms.features.${feature}`)),
    ...venue.meals.map(meal => t(`catalogue.meals.${meal}`)),
  ];
}

function getEventLabel(event: Event, t: TFunction): string {
  if (event.boat) return t(`catalogue.boatTypes.${event.boat.type}`);
  if (event.category) return t(`catalogue.eventCategories.${event.category}`);
  return t(`catalogue.eventKinds.${event.kind}`);
}

function listEventKeywords(event: Event, t: TFunction): string[] {
  return [
    getEventLabel(event, t),
    t(`search.synonyms.eventKinds.${event.kind}`),
    event.category ? t(`search.synonyms.eventCategories.${event.category}`) : "",
  ];
}

/** Keywords are in every locale, since visitors also type the words that they see on signs. */
export function listSearchEntries(
  catalogue: SearchCatalogue,
  i18n: I18n,
  locale: Locale,
): SearchEntry[] {
  const t = i18n.getFixedT(locale);
  const keywordTranslators = LOCALES.map(keywordLocale => i18n.getFixedT(keywordLocale));
  const venueNames = new Map(catalogue.venues.map(venue => [venue.id, venue.name]));

  function translateKeywords(listKeywords: (translate: TFunction) => string[]): string {
    return keywordTranslators.flatMap(listKeywords).join(" ");
  }

  const venues = catalogue.venues.map<SearchEntry>(venue => ({
    kind: "venue",
    venue,
    id: venue.id,
    title: venue.name,
    subtitle: joinFacts(t(`catalogue.venueTypes.${venue.type}`), venue.locationName),
    keywords: translateKeywords(translate => listVenueKeywords(venue, translate)),
    description: venue.description,
    photo: venue.photos[0],
  }));
  const events = catalogue.events.map<SearchEntry>(event => ({
    kind: "event",
    id: event.id,
    title: event.title,
    subtitle: joinFacts(event.programme ?? getEventLabel(event, t), venueNames.get(event.venueId)),
    keywords: translateKeywords(translate => listEventKeywords(event, translate)),
    description: event.description,
    photo: event.photos[0],
  }));
  const amenities = catalogue.amenities.map<SearchEntry>(amenity => ({
    kind: "amenity",
    amenity,
    id: amenity.id,
    title: amenity.title,
    subtitle: joinFacts(amenity.locationName, amenity.hours),
    keywords: translateKeywords(translate => [
      translate(`amenities.kinds.${amenity.kind}`),
      translate(`amenities.keywords.${amenity.kind}`),
    ]),
    description: amenity.note,
  }));
  const articles = catalogue.articles.map<SearchEntry>(article => ({
    kind: "article",
    id: article.id,
    title: article.title,
    subtitle: t("search.guide"),
    keywords: translateKeywords(translate => [translate("search.synonyms.article")]),
    description: article.summary,
    photo: article.photos[0],
  }));

  return [...venues, ...events, ...amenities, ...articles];
}
