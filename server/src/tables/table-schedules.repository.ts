import { Injectable } from "@nestjs/common";
import { and, eq, gte } from "drizzle-orm";
import type { Executor } from "../database/database.js";
import {
  tableScheduleExceptions,
  tableSchedules,
  tableScheduleVersions,
} from "../database/schema/tables.js";
import { venues } from "../database/schema/venues.js";
import type { TableSchedule } from "./slot-schedule.js";

@Injectable()
export class TableSchedulesRepository {
  async listScheduledVenueIds(executor: Executor): Promise<string[]> {
    const rows = await executor
      .select({ venueId: tableSchedules.venueId })
      .from(tableSchedules)
      .union(
        executor.select({ venueId: tableScheduleExceptions.venueId }).from(tableScheduleExceptions),
      );
    return rows.map(row => row.venueId);
  }

  /** Serialises a venue's schedule edits and slot generation. It does not block bookings. */
  async lockSchedule(transaction: Executor, venueId: string): Promise<void> {
    await transaction
      .select({ id: venues.id })
      .from(venues)
      .where(eq(venues.id, venueId))
      .for("no key update");
  }

  /** Leaves out the exceptions before `firstDate`. */
  async getSchedule(
    executor: Executor,
    venueId: string,
    firstDate: string,
  ): Promise<TableSchedule> {
    const { weekday, meal, firstTime, lastTime, intervalMinutes, durationMinutes, capacity } =
      tableSchedules;
    const weekly = await executor
      .select({
        weekday,
        meal,
        hours: { firstTime, lastTime, intervalMinutes, durationMinutes, capacity },
      })
      .from(tableSchedules)
      .where(eq(tableSchedules.venueId, venueId))
      .orderBy(meal, weekday);
    const exceptions = await executor
      .select()
      .from(tableScheduleExceptions)
      .where(
        and(
          eq(tableScheduleExceptions.venueId, venueId),
          gte(tableScheduleExceptions.date, firstDate),
        ),
      )
      .orderBy(tableScheduleExceptions.date, tableScheduleExceptions.meal);
    return { weekly, exceptions };
  }

  async getVersion(executor: Executor, venueId: string): Promise<number> {
    const [row] = await executor
      .select()
      .from(tableScheduleVersions)
      .where(eq(tableScheduleVersions.venueId, venueId));
    return row?.version ?? 0;
  }

  async replaceSchedule(
    transaction: Executor,
    venueId: string,
    { weekly, exceptions }: TableSchedule,
    version: number,
  ): Promise<void> {
    await transaction.delete(tableSchedules).where(eq(tableSchedules.venueId, venueId));
    if (weekly.length > 0) {
      await transaction
        .insert(tableSchedules)
        .values(weekly.map(({ weekday, meal, hours }) => ({ venueId, weekday, meal, ...hours })));
    }

    await transaction
      .delete(tableScheduleExceptions)
      .where(eq(tableScheduleExceptions.venueId, venueId));
    if (exceptions.length > 0) {
      await transaction
        .insert(tableScheduleExceptions)
        .values(exceptions.map(exception => ({ ...exception, venueId })));
    }

    await transaction
      .insert(tableScheduleVersions)
      .values({ venueId, version })
      .onConflictDoUpdate({ target: tableScheduleVersions.venueId, set: { version } });
  }
}
