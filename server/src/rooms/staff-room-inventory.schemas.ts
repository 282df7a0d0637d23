import { z } from "zod";
import { createDateRangeSchema, weekdayFilterSchema } from "../common/date-range.js";
import { idSchema, versionSchema } from "../common/field.schemas.js";
import { rateSchema, staffRoomTypeSchema } from "./staff-room-types.schemas.js";

const MAX_INVENTORY_RANGE_DAYS = 730;
const MAX_ROOM_COUNT = 1000;

const inventoryDateRangeSchema = createDateRangeSchema(MAX_INVENTORY_RANGE_DAYS);

export const roomInventoryQuerySchema = inventoryDateRangeSchema.safeExtend({ venueId: idSchema });

export const updateRoomInventoryRequestSchema = inventoryDateRangeSchema
  .safeExtend({
    weekdays: weekdayFilterSchema,
    capacity: z.int().min(0).max(MAX_ROOM_COUNT).optional().describe("The allotment; 0 closes"),
    rate: rateSchema.nullish().describe("Null returns the nights to the room type's rate"),
    version: versionSchema,
  })
  .refine(({ capacity, rate }) => capacity !== undefined || rate !== undefined, {
    path: ["capacity"],
    message: "is required unless rate is given",
  })
  .meta({ id: "UpdateRoomInventoryRequest" });

const roomInventoryNightSchema = z
  .object({
    date: z.string(),
    capacity: z.int(),
    bookedCount: z.int(),
    rate: z.string().describe("The dated rate, or else the room type's"),
    hasDatedRate: z.boolean(),
  })
  .meta({ id: "RoomInventoryNight" });

export const roomInventorySchema = z
  .object({
    roomTypeId: z.string(),
    name: staffRoomTypeSchema.shape.name,
    nightlyRate: z.string(),
    version: z.int().describe("The version of the room type's allotments and dated rates"),
    nights: z.array(roomInventoryNightSchema).describe("One for each date of the range"),
  })
  .meta({ id: "RoomInventory" });

export const expiringAllotmentSchema = z
  .object({
    roomTypeId: z.string(),
    venueId: z.string(),
    name: staffRoomTypeSchema.shape.name,
    lastDate: z
      .string()
      .nullable()
      .describe("The last night that has an allotment; null if none from today on has"),
  })
  .meta({ id: "ExpiringAllotment" });

export type RoomInventoryQuery = z.infer<typeof roomInventoryQuerySchema>;
export type UpdateRoomInventoryRequest = z.infer<typeof updateRoomInventoryRequestSchema>;
export type RoomInventory = z.infer<typeof roomInventorySchema>;
export type ExpiringAllotment = z.infer<typeof expiringAllotmentSchema>;
