import { Controller, Get } from "@nestjs/common";
import { z } from "zod";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { RespondsCached } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { type Amenity, amenitySchema } from "./amenities.schemas.js";
import { AmenitiesService } from "./amenities.service.js";

@Public()
@Controller("amenities")
export class AmenitiesController {
  constructor(private readonly service: AmenitiesService) {}

  @Get()
  @RespondsCached(z.array(amenitySchema))
  listAmenities(@RequestLocale() locale: Locale): Promise<Amenity[]> {
    return this.service.listAmenities(locale);
  }
}
