import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { isRowCountMismatch } from "../../database/database-errors.js";
import type { Executor } from "../../database/database.js";
import { awaitPipeline } from "../../database/pipeline.js";
import { eventSessions } from "../../database/schema/events.js";
import type { CapacityChange, CapacityResource } from "./capacity-holds.js";
import { createCapacityProblem } from "./capacity-problem.js";
import { lockNightsStatement, UPDATE_STATEMENTS } from "./capacity-statements.js";

/**
 * The only writer of booked counts. Transactions cannot deadlock because all of them lock in one
 * order: the account, bookings, room nights, table slots, sessions; within each, by primary key.
 */
@Injectable()
export class CapacityRepository {
  /**
   * Throws `capacity_unavailable`, and aborts the transaction, if a reservation does not fit. Call
   * it last: other visitors wait for these rows until the transaction commits. It sends all of its
   * statements before it awaits any, as `runWithPipelinedCommit` requires.
   */
  async applyChanges(transaction: Executor, changes: CapacityChange[]): Promise<void> {
    const nightChanges = selectChanges(changes, "roomNight");
    const orderedChanges = [
      ...nightChanges,
      ...selectChanges(changes, "tableSlot"),
      ...selectChanges(changes, "eventSession"),
    ];
    await awaitPipeline([
      lockNights(transaction, nightChanges),
      ...orderedChanges.map(change => updateBookedCount(transaction, change)),
    ]);
  }

  async lockSession(transaction: Executor, sessionId: string): Promise<void> {
    await transaction
      .select({ id: eventSessions.id })
      .from(eventSessions)
      .where(eq(eventSessions.id, sessionId))
      .for("no key update");
  }
}

/** An UPDATE locks its rows in no defined order, so one sorted statement locks them first. */
async function lockNights(transaction: Executor, changes: CapacityChange[]): Promise<void> {
  if (changes.length > 0) {
    await lockNightsStatement.execute(transaction, {
      roomTypeIds: changes.flatMap(({ refId, dates }) => dates.map(() => refId)),
      dates: changes.flatMap(({ dates }) => dates),
    });
  }
}

async function updateBookedCount(transaction: Executor, change: CapacityChange): Promise<void> {
  try {
    await UPDATE_STATEMENTS[change.resource].execute(transaction, {
      ...change,
      expectedRowCount: change.resource === "roomNight" ? change.dates.length : 1,
    });
  } catch (error) {
    throw isRowCountMismatch(error) ? createCapacityProblem(change.refId) : error;
  }
}

/** In lock order: lower-case UUIDs sort as text exactly as PostgreSQL sorts them. */
function selectChanges(changes: CapacityChange[], resource: CapacityResource): CapacityChange[] {
  return changes
    .filter(change => change.resource === resource)
    .toSorted((first, second) => (first.refId < second.refId ? -1 : 1));
}
