import { Injectable } from "@nestjs/common";
import type { Locale } from "../database/schema/columns.js";
import { toProgramme } from "./programme.mapper.js";
import { ProgrammesRepository } from "./programmes.repository.js";
import type { Programme } from "./programmes.schemas.js";

@Injectable()
export class ProgrammesService {
  constructor(private readonly repository: ProgrammesRepository) {}

  async listProgrammes(locale: Locale): Promise<Programme[]> {
    const rows = await this.repository.listProgrammes();
    return rows.map(row => toProgramme(row, locale));
  }
}
