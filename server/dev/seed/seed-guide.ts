import { amenities } from "../../src/database/schema/amenities.js";
import { articles } from "../../src/database/schema/articles.js";
import { destination } from "../../src/database/schema/destination.js";
import { DEMO_AMENITIES, DEMO_ARTICLES } from "../demo/catalogue.js";
import { DEMO_DESTINATION } from "../demo/destination.js";
import { amenityLocations } from "../site-map/locations.js";
import { getCreatedAt, getPhotos, type SeedContext } from "./seed-context.js";

export async function seedAmenities(context: SeedContext): Promise<void> {
  await context.transaction.insert(amenities).values(
    DEMO_AMENITIES.map(({ key, ...columns }, index) => ({
      ...columns,
      ...amenityLocations[key],
      createdAt: getCreatedAt(context, index),
    })),
  );
}

export async function seedArticles(context: SeedContext): Promise<void> {
  // Reversed, because the API lists the newest article first.
  await context.transaction.insert(articles).values(
    DEMO_ARTICLES.toReversed().map(({ photoNames, ...columns }, index) => ({
      ...columns,
      photos: getPhotos(context, photoNames),
      createdAt: getCreatedAt(context, index),
    })),
  );
}

export async function seedDestination({ transaction }: SeedContext): Promise<void> {
  await transaction.insert(destination).values(DEMO_DESTINATION).onConflictDoNothing();
}
