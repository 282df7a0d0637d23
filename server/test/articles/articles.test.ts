import { describe, expect, it } from "vitest";
import { articles } from "../../src/database/schema/articles.js";
import { fetchCatalogue } from "../support/catalogue.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function createArticle(overrides: Partial<typeof articles.$inferInsert>) {
  await server.database.insert(articles).values({
    title: { en: "The Market", tr: "Pazar" },
    summary: { en: "Go early.", tr: "Erken gidin." },
    body: { en: "## Olives", tr: "## Zeytin" },
    ...overrides,
  });
}

describe("GET /articles", () => {
  it("returns an article's position, and its Markdown in the requested language", async () => {
    await createArticle({ lat: 37.1, lon: 27.3 });

    expect(await fetchCatalogue(server, "/articles", "tr")).toMatchObject([
      { title: "Pazar", summary: "Erken gidin.", body: "## Zeytin", lat: 37.1, lon: 27.3 },
    ]);
  });

  it("lists the newest article first", async () => {
    await createArticle({ title: { en: "Older", tr: "Eski" }, createdAt: new Date("2027-01-01") });
    await createArticle({ title: { en: "Newer", tr: "Yeni" }, createdAt: new Date("2027-02-01") });

    expect(await fetchCatalogue(server, "/articles")).toMatchObject([
      { title: "Newer" },
      { title: "Older" },
    ]);
  });
});
