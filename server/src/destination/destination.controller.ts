import { Controller, Get } from "@nestjs/common";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { RespondsCached } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { type Destination, destinationSchema } from "./destination.schemas.js";
import { DestinationService } from "./destination.service.js";

@Public()
@Controller("destination")
export class DestinationController {
  constructor(private readonly service: DestinationService) {}

  @Get()
  @RespondsCached(destinationSchema)
  getDestination(@RequestLocale() locale: Locale): Promise<Destination> {
    return this.service.getDestination(locale);
  }
}
