import { Inject, Injectable } from "@nestjs/common";
import type { Staff } from "../access/principals.js";
import {
  type AuditSubject,
  recordAuditEntry,
  recordRowUpdate,
} from "../audit/record-audit-entry.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { assertFound } from "../common/assert-found.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { ArticleRow } from "../database/schema/articles.js";
import { toStaffPhoto } from "../photos/photo.mapper.js";
import { PhotosService } from "../photos/photos.service.js";
import { ArticlesRepository } from "./articles.repository.js";
import type {
  CreateArticleRequest,
  StaffArticle,
  UpdateArticleRequest,
} from "./staff-articles.schemas.js";

@Injectable()
export class StaffArticlesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: ArticlesRepository,
    private readonly photosService: PhotosService,
  ) {}

  async listArticles(): Promise<StaffArticle[]> {
    return (await this.repository.listArticles()).map(toStaffArticle);
  }

  createArticle(
    staff: Staff,
    { photoIds, ...fields }: CreateArticleRequest,
  ): Promise<StaffArticle> {
    return this.database.transaction(async transaction => {
      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const article = await this.repository.insertArticle(transaction, { ...fields, photos });
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(article), action: "create" });
      return toStaffArticle(article);
    });
  }

  updateArticle(staff: Staff, id: string, request: UpdateArticleRequest): Promise<StaffArticle> {
    const { photoIds, version, ...fields } = request;
    return this.database.transaction(async transaction => {
      const storedArticle = await this.lockArticle(transaction, id);
      assertCurrentVersion(storedArticle.version, version);

      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const values = { ...fields, photos, version: version + 1 };
      const article = await this.repository.updateArticle(transaction, id, values);
      await recordRowUpdate(transaction, staff, toAuditSubject(article), storedArticle, article);
      return toStaffArticle(article);
    });
  }

  deleteArticle(staff: Staff, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const article = await this.lockArticle(transaction, id);
      await this.repository.deleteArticle(transaction, id);
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(article), action: "delete" });
    });
  }

  private async lockArticle(transaction: Executor, id: string): Promise<ArticleRow> {
    const article = await this.repository.lockArticle(transaction, id);
    assertFound(article, `Article ${id}`);
    return article;
  }
}

function toAuditSubject({ id, title }: ArticleRow): AuditSubject {
  return { entityType: "article", entityId: id, entityLabel: title.en };
}

function toStaffArticle(row: ArticleRow): StaffArticle {
  return { ...row, photos: row.photos.map(toStaffPhoto) };
}
