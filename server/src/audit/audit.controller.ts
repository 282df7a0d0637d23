import { Controller, Get, Query } from "@nestjs/common";
import { z } from "zod";
import { StaffOnly } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { Responds } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type AuditAuthor,
  auditAuthorSchema,
  type AuditPage,
  auditPageSchema,
  type AuditQuery,
  auditQuerySchema,
} from "./audit.schemas.js";
import { AuditService } from "./audit.service.js";

@Controller("staff")
@StaffOnly("administrator")
export class AuditController {
  constructor(private readonly auditService: AuditService) {}

  @Get("audit-entries")
  @Responds(auditPageSchema)
  listAuditEntries(
    @Query({ schema: auditQuerySchema }) query: AuditQuery,
    @RequestLocale() locale: Locale,
  ): Promise<AuditPage> {
    return this.auditService.listEntries(query, locale);
  }

  @Get("audit-authors")
  @Responds(z.array(auditAuthorSchema))
  listAuditAuthors(@RequestLocale() locale: Locale): Promise<AuditAuthor[]> {
    return this.auditService.listAuthors(locale);
  }
}
