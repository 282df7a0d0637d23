import { z } from "zod";
import { dateSchema, idSchema, instantSchema } from "../common/field.schemas.js";
import { AUDIT_ACTIONS, AUDIT_ENTITY_TYPES } from "../database/schema/audit.js";

export const AUDIT_PAGE_SIZE = 50;

const auditActionSchema = z.enum(AUDIT_ACTIONS).meta({ id: "AuditAction" });
const auditEntityTypeSchema = z.enum(AUDIT_ENTITY_TYPES).meta({ id: "AuditEntityType" });

export const auditQuerySchema = z.object({
  staffId: idSchema.optional(),
  venueId: idSchema.optional(),
  action: auditActionSchema.optional(),
  entityType: auditEntityTypeSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional().describe("Inclusive"),
  cursor: z.coerce.number().int().min(1).optional().describe("nextCursor of the previous page"),
});

const auditEntrySchema = z
  .object({
    id: z.int(),
    createdAt: instantSchema,
    staffName: z.string(),
    action: auditActionSchema,
    entityType: auditEntityTypeSchema,
    entityLabel: z.string(),
    venueName: z.string().nullable().describe("null without a venue, or once it has been deleted"),
    changedFields: z.array(z.string()),
  })
  .meta({ id: "AuditEntry" });

export const auditPageSchema = z
  .object({
    items: z.array(auditEntrySchema).describe("Newest first"),
    nextCursor: z.int().nullable(),
  })
  .meta({ id: "AuditPage" });

export const auditAuthorSchema = z
  .object({ id: idSchema, name: z.string() })
  .meta({ id: "AuditAuthor" });

export type AuditAuthor = z.infer<typeof auditAuthorSchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
export type AuditPage = z.infer<typeof auditPageSchema>;
