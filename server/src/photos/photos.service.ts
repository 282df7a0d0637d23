import { Inject, Injectable } from "@nestjs/common";
import { subHours } from "date-fns/subHours";
import type { Staff } from "../access/principals.js";
import { recordAuditEntry } from "../audit/record-audit-entry.js";
import { assertFound } from "../common/assert-found.js";
import { ProblemException } from "../common/problem.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { PhotoReference } from "../database/schema/columns.js";
import { encodePhoto } from "./encode-photo.js";
import { toStaffPhoto } from "./photo.mapper.js";
import { PhotosRepository } from "./photos.repository.js";
import type { PhotoSize, StaffPhoto } from "./photos.schemas.js";

/** Covers an editor left open after an upload, and catalogues that phones have cached. */
const UNUSED_PHOTO_RETENTION_HOURS = 24;

@Injectable()
export class PhotosService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: PhotosRepository,
  ) {}

  async uploadPhoto(staff: Staff, file: Buffer): Promise<StaffPhoto> {
    const encodedPhoto = await encodePhoto(file);
    return this.database.transaction(async transaction => {
      const reference = await this.repository.insertPhoto(transaction, encodedPhoto);
      await recordAuditEntry(transaction, staff, {
        action: "create",
        entityType: "photo",
        entityId: reference.id,
        entityLabel: reference.id,
      });
      return toStaffPhoto(reference);
    });
  }

  /** The value for a `photos` column, in the order of `photoIds`. */
  async resolveReferences(executor: Executor, photoIds: string[]): Promise<PhotoReference[]> {
    const references = await this.repository.markAsUsed(executor, photoIds);
    return photoIds.map(photoId => {
      const reference = references.find(({ id }) => id === photoId);
      if (!reference) {
        throw new ProblemException("invalid_request", `photoIds: photo ${photoId} does not exist`);
      }
      return reference;
    });
  }

  async purgeUnusedPhotos(now: Date): Promise<void> {
    await this.repository.refreshUnusedSince(now);
    await this.repository.deletePhotosUnusedSince(subHours(now, UNUSED_PHOTO_RETENTION_HOURS));
  }

  async getImage(id: string, size: PhotoSize): Promise<Buffer> {
    const image = await this.repository.findImage(id, size);
    assertFound(image, `Photo ${id}`);
    return image;
  }
}
