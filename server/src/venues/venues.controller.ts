import { Controller, Get } from "@nestjs/common";
import { z } from "zod";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { RespondsCached } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { type Venue, venueSchema } from "./venues.schemas.js";
import { VenuesService } from "./venues.service.js";

@Public()
@Controller("venues")
export class VenuesController {
  constructor(private readonly service: VenuesService) {}

  @Get()
  @RespondsCached(z.array(venueSchema))
  listVenues(@RequestLocale() locale: Locale): Promise<Venue[]> {
    return this.service.listVenues(locale);
  }
}
