import { customType, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.js";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const photos = pgTable("photos", {
  id: uuid().primaryKey().defaultRandom(),
  /** Base64. */
  thumbhash: text().notNull(),
  /** WebP, as is `fullImage`. */
  listImage: bytea().notNull(),
  fullImage: bytea().notNull(),
  /** When the purge first found that no content references the photo. */
  unusedSince: timestamp({ withTimezone: true }),
  createdAt: createdAtColumn,
});
