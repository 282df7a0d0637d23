import { Inject, Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { destination, type DestinationRow } from "../database/schema/destination.js";

@Injectable()
export class DestinationRepository {
  constructor(@Inject(BROWSING_DATABASE) private readonly database: Database) {}

  async findDestination(): Promise<DestinationRow | undefined> {
    const [row] = await this.database.select().from(destination);
    return row;
  }

  /** Locks the table, because there is no row to lock before the first save. Reads continue. */
  async lockDestination(transaction: Executor): Promise<DestinationRow | undefined> {
    await transaction.execute(sql`lock table ${destination} in exclusive mode`);
    const [row] = await transaction.select().from(destination);
    return row;
  }

  async upsertDestination(
    transaction: Executor,
    values: typeof destination.$inferInsert,
  ): Promise<DestinationRow> {
    const rows = await transaction
      .insert(destination)
      .values(values)
      .onConflictDoUpdate({ target: destination.id, set: values })
      .returning();
    return getOnlyRow(rows);
  }
}
