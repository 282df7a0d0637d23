import {
  createAmenity,
  createArticle,
  createEvent,
  createVenue,
} from "@dev/mock-server/factories/catalogue";
import { createI18n } from "@/core/i18n";
import { createSearch } from "./createSearch";
import { listSearchEntries, type SearchCatalogue } from "./searchEntries";

const i18n = createI18n("en");

function searchTitles(query: string, catalogue: Partial<SearchCatalogue>) {
  const entries = listSearchEntries(
    {
      venues: [],
      events: [],
      programmes: [],
      amenities: [],
      arrivalOptions: [],
      articles: [],
      ...catalogue,
    },
    i18n,
    "en",
  );
  return createSearch(entries)(query).map(entry => entry.title);
}

describe("among a fish restaurant and a boutique", () => {
  const venues = [
    createVenue({ name: "İskele Balık", cuisine: ["seafood"], features: ["seaView"] }),
    createVenue({
      name: "Güneş",
      type: "shop",
      category: ["fashion"],
      description: "Linen shirts.",
    }),
  ];

  test.each([
    "iskele",
    "ISKELE",
    "İSKELE",
    "ıskele",
    "balik",
    "BALIK",
    "İskele".normalize("NFD"),
    "  balık,  iskele ",
  ])("%j finds İskele Balık whatever the case, accents and spacing", query => {
    expect(searchTitles(query, { venues })).toEqual(["İskele Balık"]);
  });

  test.each(["iskle", "iskelle", "isekle", "balk", "balki", "seafod"])(
    "%j finds İskele Balık despite the typo",
    query => {
      expect(searchTitles(query, { venues })).toEqual(["İskele Balık"]);
    },
  );

  test.each(["i", "isk", "iskele b", "sea v"])(
    "the unfinished query %j finds İskele Balık",
    query => {
      expect(searchTitles(query, { venues })).toEqual(["İskele Balık"]);
    },
  );

  test.each(["seafood", "fish restaurants", "deniz ürünleri", "dinner"])(
    "the cuisine or meal %j finds the restaurant",
    query => {
      expect(searchTitles(query, { venues })).toEqual(["İskele Balık"]);
    },
  );

  test.each(["fashion", "shops", "clothes", "moda"])(
    "the category %j finds the boutique",
    query => {
      expect(searchTitles(query, { venues })).toEqual(["Güneş"]);
    },
  );

  test.each(["", " ", "(*", "helicopter", "seafood fashion"])("%j finds nothing", query => {
    expect(searchTitles(query, { venues })).toEqual([]);
  });
});

test("events, amenities and articles are searched too", () => {
  const venue = createVenue();

  const titles = searchTitles("harbour", {
    venues: [venue],
    events: [createEvent({ venueId: venue.id, title: "Harbour Jazz" })],
    amenities: [createAmenity({ title: "Harbour office" })],
    articles: [createArticle({ title: "The old harbour" })],
  });

  expect(titles.sort()).toEqual(["Harbour Jazz", "Harbour office", "The old harbour"]);
});

test("a compound name is found when typed as two words", () => {
  const venues = [createVenue({ name: "Günbatımı" })];

  expect(searchTitles("gün batımı", { venues })).toEqual(["Günbatımı"]);
});

test("a short word is not corrected into a different one", () => {
  expect(searchTitles("vegan", { venues: [createVenue({ cuisine: ["aegean"] })] })).toEqual([]);
});

test("an amenity is found by a synonym", () => {
  const amenities = [createAmenity({ kind: "toilets", title: "Toilets" }), createAmenity()];

  expect(searchTitles("wc", { amenities })).toEqual(["Toilets"]);
});

test("a match in a name ranks above a match in a description", () => {
  const venues = [
    createVenue({ name: "Forno", description: "Pizza." }),
    createVenue({ name: "Pizza Limanı" }),
  ];

  expect(searchTitles("pizza", { venues })).toEqual(["Pizza Limanı", "Forno"]);
});

test("a correctly spelt short word does not match its look-alikes", () => {
  const venues = [
    createVenue({ name: "Mahzen", category: ["wine"] }),
    createVenue({ name: "Sofra", category: ["fineDining"] }),
  ];

  expect(searchTitles("wine", { venues })).toEqual(["Mahzen"]);
});

test.each(["where is the toilet", "where's the nearest toilet?", "en yakın tuvalet nerede"])(
  "the question %j finds the toilets",
  query => {
    const venues = [createVenue({ description: "The terrace is where the sun sets." })];
    const amenities = [createAmenity({ kind: "toilets", title: "Toilets", note: "" })];

    expect(searchTitles(query, { venues, amenities })).toEqual(["Toilets"]);
  },
);

test("a word that matches nothing is ignored", () => {
  const venues = [createVenue({ name: "Pizza Limanı" }), createVenue({ name: "Mahzen" })];

  expect(searchTitles("cheap pizza", { venues })).toEqual(["Pizza Limanı"]);
});

test("a stop word on its own finds the names that it starts", () => {
  expect(searchTitles("me", { venues: [createVenue({ name: "Meyhane" })] })).toEqual(["Meyhane"]);
});
