import { addHours } from "date-fns/addHours";
import { describe, expect, it, vi } from "vitest";
import { articles } from "../../src/database/schema/articles.js";
import { photos } from "../../src/database/schema/photos.js";
import { venues } from "../../src/database/schema/venues.js";
import { PhotosService } from "../../src/photos/photos.service.js";
import { createAdministratorClient } from "../site-map/map-requests.js";
import { createProgramme } from "../support/catalogue.js";
import { buildVenueRequest, createPhoto, TEXT } from "../support/content-requests.js";
import { createEvent, createRoomType, createVenue } from "../support/factories.js";
import { setUpTestServer, TEST_START_TIME, type TestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function runPurgeAfterHours(...hourCounts: number[]) {
  for (const hourCount of hourCounts) {
    vi.setSystemTime(addHours(TEST_START_TIME, hourCount));
    await server.app.get(PhotosService).purgeUnusedPhotos(new Date());
  }
}

async function createArticle(
  { database }: TestServer,
  overrides: Partial<typeof articles.$inferInsert>,
) {
  await database.insert(articles).values({ title: TEXT, summary: TEXT, body: TEXT, ...overrides });
}

function countPhotos() {
  return server.database.$count(photos);
}

describe("the purge of unused photos", () => {
  it("deletes an upload that has been unused for 24 hours", async () => {
    await createPhoto(server);
    await runPurgeAfterHours(0);
    vi.setSystemTime(addHours(TEST_START_TIME, 24));

    await server.runScheduledJob("purge_unused_photos");

    expect(await countPhotos()).toBe(0);
  });

  it("keeps an upload that has been unused for 23 hours", async () => {
    await createPhoto(server);

    await runPurgeAfterHours(0, 23);

    expect(await countPhotos()).toBe(1);
  });

  it.each([
    ["venue", createVenue],
    ["room type", createRoomType],
    ["event", createEvent],
    ["programme", createProgramme],
    ["article", createArticle],
  ])("keeps the photo of any %s", async (_name, createOwner) => {
    await createOwner(server, { photos: [await createPhoto(server)] });

    await runPurgeAfterHours(0, 24);

    expect(await countPhotos()).toBe(1);
  });

  it("keeps a photo that an article's Markdown embeds", async () => {
    const { id } = await createPhoto(server);
    await createArticle(server, { body: { ...TEXT, tr: `![Koy](/photos/${id}/full)` } });

    await runPurgeAfterHours(0, 24);

    expect(await countPhotos()).toBe(1);
  });

  it("counts from the last use, even one between two runs", async () => {
    const photoIds = [(await createPhoto(server)).id];
    const client = await createAdministratorClient(server);
    await runPurgeAfterHours(0, 23);
    await client.post("/staff/venues").send(buildVenueRequest({ photoIds })).expect(201);
    await server.database.delete(venues);

    await runPurgeAfterHours(24, 47);

    expect(await countPhotos()).toBe(1);
  });
});
