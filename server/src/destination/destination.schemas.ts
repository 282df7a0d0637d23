import { z } from "zod";
import { ARRIVAL_KINDS } from "../database/schema/destination.js";

export const arrivalKindSchema = z.enum(ARRIVAL_KINDS).meta({ id: "ArrivalKind" });

const arrivalOptionSchema = z
  .object({ kind: arrivalKindSchema, title: z.string(), text: z.string() })
  .meta({ id: "ArrivalOption" });

const originSchema = z
  .object({
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    roadDistanceKm: z.number(),
    drivingMinutes: z.int(),
  })
  .meta({ id: "Origin" });

const bookingLimitsSchema = z
  .object({
    maxStayNights: z.int(),
    maxCheckInDaysAhead: z.int(),
    maxTablePartySize: z.int(),
    tableSlotDaysAhead: z.int(),
    minTableLeadMinutes: z.int(),
    maxSessionGuests: z.int(),
    maxChildAgeYears: z.int(),
    changeDeadlineHours: z.int(),
    tableChangeDeadlineHours: z.int(),
    maxUpcomingBookings: z.int(),
    maxNoteLength: z.int(),
  })
  .meta({ id: "BookingLimits", description: "Every bound is inclusive" });

export const destinationSchema = z
  .object({
    name: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable().describe("The information desk's"),
    email: z.string().nullable().describe("The information desk's"),
    arrivalOptions: z.array(arrivalOptionSchema),
    origins: z.array(originSchema),
    limits: bookingLimitsSchema,
  })
  .meta({ id: "Destination", description: "Only limits is set until staff enter the details" });

export type BookingLimits = z.infer<typeof bookingLimitsSchema>;
export type Destination = z.infer<typeof destinationSchema>;
