import { customType, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.js";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const photos = pgTable("photos", {
  id: uuid().primaryKey().defaultRandom(),
  /** Base64. */
  thumbhash: text().notNull(),
  /** WebP, as is `fullImage`. */
  listImage: bytea().notNull(),
  fullImage: bytea().notNull(),
  createdAt: createdAtColumn,
});
