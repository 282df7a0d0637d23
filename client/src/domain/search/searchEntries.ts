import type {
  Amenity,
  Article,
  Destination,
  Event,
  Photo,
  Programme,
  Venue,
} from "@meltem/api-client";
import type { i18n as I18n, TFunction } from "i18next";
import { LOCALES, type Locale } from "@/core/i18n";
import { formatEventType } from "../events/eventLabels";
import { createEventListings } from "../events/listings";
import { joinFacts } from "../joinFacts";
import { listVenueTags } from "../venues/venueLabels";
import type { SearchDocument } from "./createSearch";

export interface SearchCatalogue {
  venues: Venue[];
  events: Event[];
  programmes: Programme[];
  amenities: Amenity[];
  arrivalOptions: Destination["arrivalOptions"];
  articles: Article[];
}

export type SearchEntry = Required<SearchDocument> & { photo?: Photo } & (
    | { kind: "venue"; venue: Venue }
    | { kind: "amenity"; amenity: Amenity }
    | { kind: "event" | "programme" | "arrival" | "article" }
  );

function listVenueKeywords(venue: Venue, t: TFunction): string[] {
  return [
    t(`search.synonyms.venueTypes.${venue.type}`),
    ...listVenueTags(venue, t),
    ...venue.category.map(category => t(`search.synonyms.venueCategories.${category}`)),
    ...venue.cuisine.map(cuisine => t(`search.synonyms.cuisines.${cuisine}`)),
    ...venue.features.map(feature => t(`search.synonyms.features.${feature}`)),
    ...venue.meals.map(meal => t(`catalogue.meals.${meal}`)),
  ];
}

function listEventKeywords(event: Event, venue: Venue, t: TFunction): string[] {
  return [
    formatEventType(event, venue, t),
    t(`search.synonyms.eventKinds.${event.kind}`),
    event.category ? t(`catalogue.eventCategories.${event.category}`) : "",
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
  const listings = createEventListings(catalogue.events, catalogue.venues, []);
  const events = listings.map<SearchEntry>(({ event, venue }) => ({
    kind: "event",
    id: event.id,
    title: event.title,
    subtitle: joinFacts(event.programme ?? formatEventType(event, venue, t), venue.name),
    keywords: translateKeywords(translate => listEventKeywords(event, venue, translate)),
    description: event.description,
    photo: event.photos[0],
  }));
  const programmes = catalogue.programmes.map<SearchEntry>(programme => ({
    kind: "programme",
    id: programme.id,
    title: programme.title,
    subtitle: t("search.programme"),
    keywords: translateKeywords(translate => [translate("search.synonyms.programme")]),
    description: programme.description,
    photo: programme.photos[0],
  }));
  const amenities = catalogue.amenities.map<SearchEntry>(amenity => ({
    kind: "amenity",
    amenity,
    id: amenity.id,
    title: amenity.title,
    // Staff can close a lift within its hours, which only its pin and Amenities show.
    subtitle: joinFacts(amenity.locationName, amenity.kind === "stepfree" ? null : amenity.hours),
    keywords: translateKeywords(translate => [
      translate(`catalogue.amenityKinds.${amenity.kind}`),
      translate(`amenities.keywords.${amenity.kind}`),
    ]),
    description: amenity.note,
  }));
  // The other arrival options describe an amenity, which is a result already.
  const arrivalOptions = catalogue.arrivalOptions
    .filter(({ kind }) => kind === "road" || kind === "sea")
    .map<SearchEntry>((option, index) => ({
      kind: "arrival",
      id: `arrival-${index}`,
      title: option.title,
      subtitle: t("arrival.title"),
      keywords: translateKeywords(translate => [
        translate("arrival.title"),
        translate("search.synonyms.arrival"),
      ]),
      description: option.text,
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

  return [...venues, ...events, ...programmes, ...amenities, ...arrivalOptions, ...articles];
}
