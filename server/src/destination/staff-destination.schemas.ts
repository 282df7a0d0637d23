import { z } from "zod";
import { contactFields, descriptionSchema, titleSchema } from "../common/content.schemas.js";
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  versionSchema,
} from "../common/field.schemas.js";
import { arrivalKindSchema } from "./destination.schemas.js";

const MAX_ADDRESS_LENGTH = 300;
const MAX_ARRIVAL_OPTION_COUNT = 20;
const MAX_ORIGIN_COUNT = 200;
const MAX_ROAD_DISTANCE_KM = 5000;
const MAX_DRIVING_MINUTES = 4320;

const editableOriginSchema = z
  .object({
    name: titleSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    roadDistanceKm: z.number().positive().max(MAX_ROAD_DISTANCE_KM),
    drivingMinutes: z.int().min(1).max(MAX_DRIVING_MINUTES),
  })
  .meta({ id: "StaffOrigin" });

const editableFields = {
  name: titleSchema,
  address: createTextSchema(1, MAX_ADDRESS_LENGTH),
  ...contactFields,
  lat: latitudeSchema,
  lon: longitudeSchema,
  arrivalOptions: z
    .array(z.object({ kind: arrivalKindSchema, title: titleSchema, text: descriptionSchema }))
    .max(MAX_ARRIVAL_OPTION_COUNT),
  origins: z.array(editableOriginSchema).max(MAX_ORIGIN_COUNT),
};

export const saveDestinationRequestSchema = z
  .object({ ...editableFields, version: versionSchema })
  .meta({ id: "SaveDestinationRequest" });

export const staffDestinationSchema = z
  .object({
    details: z.object({ ...editableFields, phone: z.string() }).nullable(),
    version: z.int(),
  })
  .meta({
    id: "StaffDestination",
    description: "Before the first save, details is null and version 0",
  });

export type SaveDestinationRequest = z.infer<typeof saveDestinationRequestSchema>;
export type StaffDestination = z.infer<typeof staffDestinationSchema>;
