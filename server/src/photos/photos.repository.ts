import { Inject, Injectable } from "@nestjs/common";
import { eq, inArray } from "drizzle-orm";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { PhotoReference } from "../database/schema/columns.js";
import { photos } from "../database/schema/photos.js";
import type { EncodedPhoto } from "./encode-photo.js";
import type { PhotoSize } from "./photos.schemas.js";

const REFERENCE_COLUMNS = { id: photos.id, thumbhash: photos.thumbhash };
const IMAGE_COLUMNS = { list: photos.listImage, full: photos.fullImage };

@Injectable()
export class PhotosRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async insertPhoto(executor: Executor, photo: EncodedPhoto): Promise<PhotoReference> {
    return getOnlyRow(await executor.insert(photos).values(photo).returning(REFERENCE_COLUMNS));
  }

  listReferences(executor: Executor, photoIds: string[]): Promise<PhotoReference[]> {
    return executor.select(REFERENCE_COLUMNS).from(photos).where(inArray(photos.id, photoIds));
  }

  async findImage(id: string, size: PhotoSize): Promise<Buffer | undefined> {
    const [row] = await this.database
      .select({ image: IMAGE_COLUMNS[size] })
      .from(photos)
      .where(eq(photos.id, id));
    return row?.image;
  }
}
