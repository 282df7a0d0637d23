import { Injectable } from "@nestjs/common";
import type { Locale } from "../database/schema/columns.js";
import { AuditRepository } from "./audit.repository.js";
import {
  AUDIT_PAGE_SIZE,
  type AuditAuthor,
  type AuditPage,
  type AuditQuery,
} from "./audit.schemas.js";

@Injectable()
export class AuditService {
  constructor(private readonly auditRepository: AuditRepository) {}

  async listEntries(query: AuditQuery, locale: Locale): Promise<AuditPage> {
    // One extra row shows whether another page follows.
    const rows = await this.auditRepository.listEntries(query, AUDIT_PAGE_SIZE + 1);
    const items = rows.slice(0, AUDIT_PAGE_SIZE).map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      venueName: row.venueName?.[locale] ?? null,
    }));
    const lastItem = items.at(-1);
    return { items, nextCursor: lastItem && rows.length > items.length ? lastItem.id : null };
  }

  async listAuthors(locale: Locale): Promise<AuditAuthor[]> {
    const authors = await this.auditRepository.listAuthors();
    return authors.toSorted((left, right) => left.name.localeCompare(right.name, locale));
  }
}
