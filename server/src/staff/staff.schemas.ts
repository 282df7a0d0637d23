import { z } from "zod";
import { personNameSchema } from "../account/account.schemas.js";
import { signInCodeSchema } from "../auth/auth.schemas.js";
import { emailSchema, idSchema, localeSchema, versionSchema } from "../common/field.schemas.js";
import { staffRoleEnum } from "../database/schema/staff.js";
import { venueTypeSchema } from "../venues/venues.schemas.js";

const MAX_ASSIGNED_VENUE_COUNT = 500;

const staffRoleSchema = z.enum(staffRoleEnum.enumValues).meta({ id: "StaffRole" });

const editableMemberFields = {
  name: personNameSchema,
  role: staffRoleSchema,
  venueIds: z
    .array(idSchema)
    .max(MAX_ASSIGNED_VENUE_COUNT)
    .describe("Ignored for an administrator, who has access to every venue"),
};

export const verifyStaffSignInCodeRequestSchema = z
  .object({ email: emailSchema, code: signInCodeSchema })
  .meta({ id: "VerifyStaffSignInCodeRequest" });

const accessibleVenueSchema = z
  .object({
    id: idSchema,
    name: z.string().describe("In the member's own language"),
    type: venueTypeSchema,
    isArchived: z.boolean(),
  })
  .meta({ id: "AccessibleVenue" });

export const currentMemberSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    role: staffRoleSchema,
    locale: localeSchema,
    venues: z.array(accessibleVenueSchema).describe("By name; every venue for an administrator"),
  })
  .meta({ id: "CurrentMember" });

export const updateCurrentMemberRequestSchema = z
  .object({ locale: localeSchema })
  .meta({ id: "UpdateCurrentMemberRequest" });

export const staffMemberSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    role: staffRoleSchema,
    venueIds: z.array(idSchema),
    version: z.int(),
  })
  .meta({ id: "StaffMember" });

export const inviteStaffMemberRequestSchema = z
  .object({ ...editableMemberFields, email: emailSchema, locale: localeSchema })
  .meta({ id: "InviteStaffMemberRequest" });

export const updateStaffMemberRequestSchema = z
  .object({ ...editableMemberFields, version: versionSchema })
  .meta({ id: "UpdateStaffMemberRequest" });

export type VerifyStaffSignInCodeRequest = z.infer<typeof verifyStaffSignInCodeRequestSchema>;
export type CurrentMember = z.infer<typeof currentMemberSchema>;
export type UpdateCurrentMemberRequest = z.infer<typeof updateCurrentMemberRequestSchema>;
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type InviteStaffMemberRequest = z.infer<typeof inviteStaffMemberRequestSchema>;
export type UpdateStaffMemberRequest = z.infer<typeof updateStaffMemberRequestSchema>;
