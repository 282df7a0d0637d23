import { zAuditAction, zAuditEntityType } from "@meltem/api-client/zod";
import { z } from "zod";

/** The filters in the URL. One that has been edited into an invalid value is ignored. */
export const auditFiltersSchema = z.object({
  staffId: z.uuid().optional().catch(undefined),
  venueId: z.uuid().optional().catch(undefined),
  entityType: zAuditEntityType.optional().catch(undefined),
  action: zAuditAction.optional().catch(undefined),
  startDate: z.iso.date().optional().catch(undefined),
  endDate: z.iso.date().optional().catch(undefined),
});

export type AuditFilters = z.infer<typeof auditFiltersSchema>;
