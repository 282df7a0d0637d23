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
import type { Mail } from "../mail/mailer.js";

const insertStatement = new PreparedStatement("insert_notification", executor =>
  executor
    .insert(notifications)
    .values({
      userId: sql.placeholder("userId"),
      historyEntryId: sql.placeholder("historyEntryId"),
      type: sql.placeholder("type"),
      title: sql.placeholder("title"),
      body: sql.placeholder("body"),
      target: sql.placeholder("target"),
      inInbox: sql.placeholder("inInbox"),
      pendingMail: sql.placeholder("pendingMail"),
      createdAt: sql.placeholder("createdAt"),
    })
    .onConflictDoNothing()
    .returning({ id: notifications.id }),
);

const listLaterStatement = new PreparedStatement("list_later_notifications", executor =>
  executor
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, sql.placeholder("userId")),
        eq(notifications.target, sql.placeholder("target")),
        gt(notifications.historyEntryId, sql.placeholder("historyEntryId")),
      ),
    ),
);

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
    notification: NewNotification & { pendingMail: Mail; createdAt: Date },
  ): Promise<string | undefined> {
    const [row] = await insertStatement.execute(executor, {
      historyEntryId: null,
      ...notification,
    });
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
    return listLaterStatement.execute(this.database, { userId, target, historyEntryId });
  }

  async clearPendingMail(id: string): Promise<void> {
    await clearPendingMailStatement.execute(this.database, { id });
  }
}
