import { Inject, Injectable } from "@nestjs/common";
import { and, eq, inArray, isNotNull, isNull, lte, not, sql } from "drizzle-orm";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { BROWSING_DATABASE, DATABASE } from "../database/database.module.js";
import { articles } from "../database/schema/articles.js";
import type { PhotoReference } from "../database/schema/columns.js";
import { events, programmes } from "../database/schema/events.js";
import { photos } from "../database/schema/photos.js";
import { roomTypes } from "../database/schema/rooms.js";
import { venues } from "../database/schema/venues.js";
import type { EncodedPhoto } from "./encode-photo.js";
import type { PhotoSize } from "./photos.schemas.js";

const REFERENCE_COLUMNS = { id: photos.id, thumbhash: photos.thumbhash };
const IMAGE_COLUMNS = { list: photos.listImage, full: photos.fullImage };

/** Every table with a `photos` column. */
const OWNER_TABLES = [articles, events, programmes, roomTypes, venues];

const referencedIds = sql.join(
  OWNER_TABLES.map(
    table => sql`select jsonb_array_elements(${table.photos}) ->> 'id' from ${table}`,
  ),
  sql` union `,
);
// An article's Markdown can also embed a photo by its URL.
const isUsed = sql`(${photos.id}::text in (${referencedIds})
  or exists (select from ${articles} where strpos(${articles.body}::text, ${photos.id}::text) > 0))`;

@Injectable()
export class PhotosRepository {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(BROWSING_DATABASE) private readonly browsingDatabase: Database,
  ) {}

  async insertPhoto(executor: Executor, photo: EncodedPhoto): Promise<PhotoReference> {
    return getOnlyRow(await executor.insert(photos).values(photo).returning(REFERENCE_COLUMNS));
  }

  /** Writes to the rows, so that a concurrent purge cannot delete them. */
  markAsUsed(executor: Executor, photoIds: string[]): Promise<PhotoReference[]> {
    return executor
      .update(photos)
      .set({ unusedSince: null })
      .where(inArray(photos.id, photoIds))
      .returning(REFERENCE_COLUMNS);
  }

  async refreshUnusedSince(now: Date): Promise<void> {
    await this.database
      .update(photos)
      .set({ unusedSince: null })
      .where(and(isNotNull(photos.unusedSince), isUsed));
    await this.database
      .update(photos)
      .set({ unusedSince: now })
      .where(and(isNull(photos.unusedSince), not(isUsed)));
  }

  async deletePhotosUnusedSince(cutoff: Date): Promise<void> {
    await this.database.delete(photos).where(lte(photos.unusedSince, cutoff));
  }

  async findImage(id: string, size: PhotoSize): Promise<Buffer | undefined> {
    const [row] = await this.browsingDatabase
      .select({ image: IMAGE_COLUMNS[size] })
      .from(photos)
      .where(eq(photos.id, id));
    return row?.image;
  }
}
