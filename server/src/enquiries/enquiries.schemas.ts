import { z } from "zod";
import { personNameSchema } from "../account/account.schemas.js";
import { typedPhoneSchema } from "../account/typed-phone.schema.js";
import {
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  localeSchema,
} from "../common/field.schemas.js";
import { enquiryStatusEnum } from "../database/schema/enquiries.js";

const MIN_MESSAGE_LENGTH = 10;
const MAX_MESSAGE_LENGTH = 1000;
const MAX_ANSWER_LENGTH = 4000;
const MAX_PAGE_NUMBER = 100_000;

const enquiryStatusSchema = z.enum(enquiryStatusEnum.enumValues).meta({ id: "EnquiryStatus" });

export const createEnquiryRequestSchema = z
  .object({
    venueId: idSchema.describe("A residence"),
    name: personNameSchema,
    phone: typedPhoneSchema.describe("As typed; Turkish unless it has a country code"),
    email: emailSchema,
    message: createTextSchema(MIN_MESSAGE_LENGTH, MAX_MESSAGE_LENGTH),
  })
  .meta({ id: "CreateEnquiryRequest" });

export const enquirySchema = z
  .object({
    id: idSchema,
    venueId: idSchema,
    venueName: z.string(),
    name: z.string(),
    phone: z.string().describe("E.164"),
    email: z.string(),
    message: z.string(),
    status: enquiryStatusSchema,
    answer: z.string().nullable(),
    answeredAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "Enquiry" });

export const staffEnquirySchema = enquirySchema
  .extend({ visitorLocale: localeSchema, answeredByName: z.string().nullable() })
  .meta({ id: "StaffEnquiry" });

export const staffEnquiriesQuerySchema = z.object({
  status: enquiryStatusSchema.optional(),
  venueId: idSchema.optional(),
  page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1),
});

export const staffEnquiryPageSchema = z
  .object({ items: z.array(staffEnquirySchema), totalCount: z.int(), pageSize: z.int() })
  .meta({ id: "StaffEnquiryPage" });

export const replyToEnquiryRequestSchema = z
  .object({ answer: createTextSchema(1, MAX_ANSWER_LENGTH) })
  .meta({ id: "ReplyToEnquiryRequest" });

export type CreateEnquiryRequest = z.infer<typeof createEnquiryRequestSchema>;
export type Enquiry = z.infer<typeof enquirySchema>;
export type StaffEnquiry = z.infer<typeof staffEnquirySchema>;
export type StaffEnquiriesQuery = z.infer<typeof staffEnquiriesQuerySchema>;
export type StaffEnquiryPage = z.infer<typeof staffEnquiryPageSchema>;
export type ReplyToEnquiryRequest = z.infer<typeof replyToEnquiryRequestSchema>;
