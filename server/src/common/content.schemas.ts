import { z } from "zod";
import { typedPhoneSchema } from "../account/typed-phone.schema.js";
import { MAX_CHILD_AGE_YEARS } from "../bookings/booking-limits.js";
import { createLocalizedTextSchema, emailSchema } from "./field.schemas.js";

const MAX_TITLE_LENGTH = 120;
const MAX_SHORT_TEXT_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_TEXT_LIST_LENGTH = 20;

export const titleSchema = createLocalizedTextSchema(MAX_TITLE_LENGTH);

export const shortTextSchema = createLocalizedTextSchema(MAX_SHORT_TEXT_LENGTH);

export const descriptionSchema = createLocalizedTextSchema(MAX_DESCRIPTION_LENGTH);

export const textListSchema = z.array(titleSchema).max(MAX_TEXT_LIST_LENGTH);

export const contactFields = {
  phone: z.string().min(1).pipe(typedPhoneSchema),
  email: emailSchema,
};

const ageLimitSchema = z.int().min(0).max(MAX_CHILD_AGE_YEARS).nullable();

export const ageRangeFields = { ageMin: ageLimitSchema, ageMax: ageLimitSchema };

export const ageOrderCheck = z.refine<{ ageMin: number | null; ageMax: number | null }>(
  ({ ageMin, ageMax }) => ageMin === null || ageMax === null || ageMin <= ageMax,
  { path: ["ageMax"], message: "must not be less than ageMin" },
);
