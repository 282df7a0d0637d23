import { Inject, Injectable } from "@nestjs/common";
import { and, desc, eq, gt, inArray, isNull, sql } from "drizzle-orm";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { PreparedStatement } from "../database/prepared-statement.js";
import {
  type NewNotification,
  type NotificationRow,
  notifications,
} from "../database/schema/notifications.js";

const findStatement = new PreparedStatement("find_notification", executor =>
  executor
    .select()
    .from(notifications)
    .where(eq(notifications.id, sql.placeholder("id"))),
);

const clearPendingMailStatement = new PreparedStatement("clear_pending_mail", executor =>
  executor
    .update(notifications)
    .set({ pendingMail: null })
    .where(eq(notifications.id, sql.placeholder("id"))),
);

@Injectable()
export class NotificationsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Returns the id, or undefined if the history entry already has its notification. */
  async insertNotification(
    executor: Executor,
    notification: NewNotification,
  ): Promise<string | undefined> {
    const [row] = await executor
      .insert(notifications)
      .values(notification)
      .onConflictDoNothing()
      .returning({ id: notifications.id });
    return row?.id;
  }

  async findNotification(id: string): Promise<NotificationRow | undefined> {
    const [row] = await findStatement.execute(this.database, { id });
    return row;
  }

  listInboxNotifications(userId: string, limit: number): Promise<NotificationRow[]> {
    return this.database
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, userId), eq(notifications.inInbox, true)))
      .orderBy(desc(notifications.createdAt), desc(notifications.historyEntryId))
      .limit(limit);
  }

  async markRead(userId: string, ids: string[], now: Date): Promise<void> {
    await this.database
      .update(notifications)
      .set({ readAt: now })
      .where(
        and(
          eq(notifications.userId, userId),
          inArray(notifications.id, ids),
          isNull(notifications.readAt),
        ),
      );
  }

  /** The notifications of later changes to the same booking. */
  async listLaterNotifications({
    userId,
    target,
    historyEntryId,
  }: NotificationRow): Promise<NotificationRow[]> {
    if (historyEntryId === null) {
      return [];
    }
    return this.database
      .select()
      .from(notifications)
      .where(
        and(
          eq(notifications.userId, userId),
          eq(notifications.target, target),
          gt(notifications.historyEntryId, historyEntryId),
        ),
      );
  }

  async clearPendingMail(id: string): Promise<void> {
    await clearPendingMailStatement.execute(this.database, { id });
  }
}
