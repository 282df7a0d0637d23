import { z } from "zod";

/** The position fields that venues and amenities share. */
export const locationFields = {
  lat: z.number(),
  lon: z.number(),
  level: z.int().describe("0 is the ground level"),
  locationName: z.string(),
  mapNodeId: z.string().nullable().describe("The nearest map node; null while there is no map"),
};
