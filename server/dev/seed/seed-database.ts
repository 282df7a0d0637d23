import { randomUUID } from "node:crypto";
import type { INestApplicationContext } from "@nestjs/common";
import { toIstanbulDate } from "../../src/common/istanbul-time.js";
import type { Database } from "../../src/database/database.js";
import { DATABASE } from "../../src/database/database.module.js";
import { siteMaps } from "../../src/database/schema/site-map.js";
import { venues } from "../../src/database/schema/venues.js";
import { TableSlotsService } from "../../src/tables/table-slots.service.js";
import { DEMO_VENUES } from "../demo/catalogue.js";
import { seedSiteMap } from "../site-map/seed-site-map.js";
import { seedEvents } from "./seed-events.js";
import { seedAmenities, seedArticles, seedDestination } from "./seed-guide.js";
import { readIllustrations, seedPhotos } from "./seed-photos.js";
import { seedRooms } from "./seed-rooms.js";
import { seedStaff } from "./seed-staff.js";
import { seedVenues } from "./seed-venues.js";

/** Each step is atomic and is skipped once done, so the next run completes an interrupted one. */
export async function seedDatabase(app: INestApplicationContext): Promise<void> {
  const database = app.get<Database>(DATABASE);
  if ((await database.$count(venues)) === 0) {
    await seedCatalogue(database, new Date());
  }
  if ((await database.$count(siteMaps)) === 0) {
    await seedSiteMap(app);
  }
  await app.get(TableSlotsService).generateSlots();
}

async function seedCatalogue(database: Database, now: Date): Promise<void> {
  // Encoded first, because the transaction would count as idle meanwhile and could time out.
  const illustrations = await readIllustrations();
  await database.transaction(async transaction => {
    const context = {
      transaction,
      now,
      today: toIstanbulDate(now),
      photosByName: await seedPhotos(transaction, illustrations),
      venueIdsByKey: new Map(DEMO_VENUES.map(({ key }) => [key, randomUUID()])),
    };
    await seedVenues(context);
    await seedRooms(context);
    await seedEvents(context);
    await seedAmenities(context);
    await seedArticles(context);
    await seedDestination(context);
    await seedStaff(context);
  });
}
