import { Inject, Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { type ProgrammeRow, programmes } from "../database/schema/events.js";

@Injectable()
export class ProgrammesRepository {
  constructor(@Inject(BROWSING_DATABASE) private readonly database: Database) {}

  listProgrammes(): Promise<ProgrammeRow[]> {
    return this.database.select().from(programmes).orderBy(programmes.startDate, programmes.id);
  }

  async lockProgramme(transaction: Executor, id: string): Promise<ProgrammeRow | undefined> {
    const [row] = await transaction
      .select()
      .from(programmes)
      .where(eq(programmes.id, id))
      .for("update");
    return row;
  }

  async insertProgramme(
    transaction: Executor,
    values: typeof programmes.$inferInsert,
  ): Promise<ProgrammeRow> {
    return getOnlyRow(await transaction.insert(programmes).values(values).returning());
  }

  async updateProgramme(
    transaction: Executor,
    id: string,
    values: Partial<ProgrammeRow>,
  ): Promise<ProgrammeRow> {
    return getOnlyRow(
      await transaction.update(programmes).set(values).where(eq(programmes.id, id)).returning(),
    );
  }

  async deleteProgramme(transaction: Executor, id: string): Promise<void> {
    await transaction.delete(programmes).where(eq(programmes.id, id));
  }
}
