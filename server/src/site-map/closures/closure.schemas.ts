import { z } from "zod";
import { createLocalizedTextSchema, idSchema, instantSchema } from "../../common/field.schemas.js";
import { edgeKindSchema, mapPoiSchema } from "../site-map.schemas.js";

const MAX_CLOSURE_EDGE_COUNT = 500;
const MAX_EDGE_ID_LENGTH = 32;
const MAX_REASON_LENGTH = 200;

const reasonSchema = createLocalizedTextSchema(MAX_REASON_LENGTH);

export const closureScopeInputSchema = z
  .object({
    edgeIds: z
      .array(z.string().max(MAX_EDGE_ID_LENGTH))
      .min(1)
      .max(MAX_CLOSURE_EDGE_COUNT)
      .describe("One edge of a lift selects the whole lift"),
    startsAt: instantSchema.nullish().describe("Defaults to now"),
    endsAt: instantSchema.nullish().describe("Exclusive; defaults to no end"),
  })
  .meta({ id: "PreviewMapClosureRequest" });

export const closureInputSchema = closureScopeInputSchema
  .extend({ reason: reasonSchema.nullish() })
  .meta({ id: "CreateMapClosureRequest" });

export const staffClosureSchema = z
  .object({
    id: idSchema,
    edgeIds: z.array(z.string()),
    edgeKinds: z.array(edgeKindSchema).describe("The distinct kinds of the closed edges"),
    edgeNames: z.array(z.string()).describe("The distinct names of the closed edges"),
    startsAt: instantSchema,
    endsAt: instantSchema.nullable(),
    reason: reasonSchema.nullable(),
  })
  .meta({ id: "StaffMapClosure" });

export const closureImpactSchema = z
  .object({ poisLosingStepFreeAccess: z.array(mapPoiSchema) })
  .meta({ id: "MapClosureImpact" });

export type ClosureScopeInput = z.infer<typeof closureScopeInputSchema>;
export type ClosureInput = z.infer<typeof closureInputSchema>;
export type StaffClosure = z.infer<typeof staffClosureSchema>;
export type ClosureImpact = z.infer<typeof closureImpactSchema>;
