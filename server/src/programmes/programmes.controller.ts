import { Controller, Get } from "@nestjs/common";
import { z } from "zod";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { RespondsCached } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { type Programme, programmeSchema } from "./programmes.schemas.js";
import { ProgrammesService } from "./programmes.service.js";

@Public()
@Controller("programmes")
export class ProgrammesController {
  constructor(private readonly service: ProgrammesService) {}

  @Get()
  @RespondsCached(z.array(programmeSchema))
  listProgrammes(@RequestLocale() locale: Locale): Promise<Programme[]> {
    return this.service.listProgrammes(locale);
  }
}
