import { Injectable } from "@nestjs/common";
import { eq, gt, isNull, or } from "drizzle-orm";
import { type Executor, getOnlyRow } from "../../database/database.js";
import { type MapClosureRow, mapClosures } from "../../database/schema/site-map.js";

@Injectable()
export class ClosuresRepository {
  /** Returns the current and future closures, earliest first. */
  listUnexpiredClosures(executor: Executor, now: Date): Promise<MapClosureRow[]> {
    return executor
      .select()
      .from(mapClosures)
      .where(or(isNull(mapClosures.endsAt), gt(mapClosures.endsAt, now)))
      .orderBy(mapClosures.startsAt, mapClosures.id);
  }

  async insertClosure(
    executor: Executor,
    values: typeof mapClosures.$inferInsert,
  ): Promise<MapClosureRow> {
    return getOnlyRow(await executor.insert(mapClosures).values(values).returning());
  }

  async updateEdgeIds(executor: Executor, id: string, edgeIds: string[]): Promise<void> {
    await executor.update(mapClosures).set({ edgeIds }).where(eq(mapClosures.id, id));
  }

  async deleteClosure(executor: Executor, id: string): Promise<MapClosureRow | undefined> {
    const [closure] = await executor.delete(mapClosures).where(eq(mapClosures.id, id)).returning();
    return closure;
  }
}
