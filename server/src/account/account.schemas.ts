import { z } from "zod";
import { createTextSchema, idSchema, localeSchema } from "../common/field.schemas.js";
import { typedPhoneSchema } from "./typed-phone.schema.js";

const MAX_NAME_LENGTH = 100;

export const personNameSchema = createTextSchema(1, MAX_NAME_LENGTH).overwrite(name =>
  name.replace(/\s+/g, " "),
);

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string().describe("Empty until the visitor gives a name"),
    phone: z.string().nullable().describe("E.164"),
    locale: localeSchema,
  })
  .meta({ id: "Account" });

export const updateAccountRequestSchema = z
  .object({
    name: personNameSchema.optional(),
    phone: typedPhoneSchema
      .nullish()
      .describe("As typed; Turkish unless it has a country code. null removes the number"),
    locale: localeSchema.optional(),
  })
  .meta({ id: "UpdateAccountRequest" });

export type Account = z.infer<typeof accountSchema>;
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
