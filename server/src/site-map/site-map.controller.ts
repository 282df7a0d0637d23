import { Controller, Get } from "@nestjs/common";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { RespondsCached } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { type MapGraph, mapGraphSchema } from "./site-map.schemas.js";
import { SiteMapService } from "./site-map.service.js";

@Public()
@Controller("map")
export class SiteMapController {
  constructor(private readonly siteMapService: SiteMapService) {}

  @Get("graph")
  @RespondsCached(mapGraphSchema)
  getMapGraph(@RequestLocale() locale: Locale): Promise<MapGraph> {
    return this.siteMapService.getMapGraph(locale);
  }
}
