import { Inject, Injectable } from "@nestjs/common";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { type ProgrammeRow, programmes } from "../database/schema/events.js";

@Injectable()
export class ProgrammesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listProgrammes(): Promise<ProgrammeRow[]> {
    return this.database.select().from(programmes).orderBy(programmes.startDate, programmes.id);
  }
}
