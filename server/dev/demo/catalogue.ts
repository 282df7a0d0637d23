import { ARRIVAL_AMENITIES } from "./amenities/arrival-amenities.js";
import { SERVICE_AMENITIES } from "./amenities/service-amenities.js";
import { EXCURSION_ARTICLES } from "./articles/excursion-articles.js";
import { MARINA_ARTICLES } from "./articles/marina-articles.js";
import type { DemoAmenity, DemoArticle, DemoEvent, DemoVenue } from "./demo-types.js";
import { BOATS } from "./events/boats.js";
import { FAMILY_PACKAGES } from "./events/family-packages.js";
import { KIDS_EVENTS } from "./events/kids-events.js";
import { PROGRAMME_EVENTS } from "./events/programme-events.js";
import { WEEKLY_EVENTS } from "./events/weekly-events.js";
import { BARS_AND_CAFES } from "./venues/bars-and-cafes.js";
import { BAZAAR_AND_GARDEN_RESTAURANTS } from "./venues/bazaar-and-garden-restaurants.js";
import { FAMILY_VENUES } from "./venues/family-venues.js";
import { FASHION_AND_BEAUTY_SHOPS } from "./venues/fashion-and-beauty-shops.js";
import { HOME_AND_LIFESTYLE_SHOPS } from "./venues/home-and-lifestyle-shops.js";
import { HOTELS } from "./venues/hotels.js";
import { PIERS_AND_ATTRACTIONS } from "./venues/piers-and-attractions.js";
import { PROMENADE_AND_TERRACE_RESTAURANTS } from "./venues/promenade-and-terrace-restaurants.js";
import { QUAY_RESTAURANTS } from "./venues/quay-restaurants.js";
import { RESIDENCES } from "./venues/residences.js";

// The API lists each of these in the order given here.

export const DEMO_VENUES: DemoVenue[] = [
  ...HOTELS,
  ...QUAY_RESTAURANTS,
  ...BAZAAR_AND_GARDEN_RESTAURANTS,
  ...PROMENADE_AND_TERRACE_RESTAURANTS,
  ...BARS_AND_CAFES,
  ...FASHION_AND_BEAUTY_SHOPS,
  ...HOME_AND_LIFESTYLE_SHOPS,
  ...FAMILY_VENUES,
  ...PIERS_AND_ATTRACTIONS,
  ...RESIDENCES,
];

export const DEMO_EVENTS: DemoEvent[] = [
  ...WEEKLY_EVENTS,
  ...PROGRAMME_EVENTS,
  ...KIDS_EVENTS,
  ...FAMILY_PACKAGES,
  ...BOATS,
];

export const DEMO_AMENITIES: DemoAmenity[] = [...SERVICE_AMENITIES, ...ARRIVAL_AMENITIES];

export const DEMO_ARTICLES: DemoArticle[] = [...EXCURSION_ARTICLES, ...MARINA_ARTICLES];
