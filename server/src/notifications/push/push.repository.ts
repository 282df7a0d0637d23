import { Inject, Injectable } from "@nestjs/common";
import { and, eq, getTableColumns, gt } from "drizzle-orm";
import type { Database, Executor } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import type { Locale } from "../../database/schema/columns.js";
import {
  notificationSettings,
  type PushDeviceRow,
  pushDevices,
} from "../../database/schema/notifications.js";
import { userSessions, users } from "../../database/schema/users.js";
import type { NotificationSettings, UpdateNotificationSettingsRequest } from "./push.schemas.js";

const DEFAULT_SETTINGS: NotificationSettings = { bookingUpdates: true, availabilityAlerts: true };

@Injectable()
export class PushRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Replaces the session's previous token, and takes the token from any other session. */
  async saveDevice(transaction: Executor, device: PushDeviceRow): Promise<void> {
    await this.deleteDevice(transaction, device.sessionId);
    await transaction
      .insert(pushDevices)
      .values(device)
      .onConflictDoUpdate({ target: pushDevices.token, set: device });
  }

  async deleteDevice(executor: Executor, sessionId: string): Promise<void> {
    await executor.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
  }

  /** Returns false if the session has been deleted. */
  async lockSession(transaction: Executor, sessionId: string): Promise<boolean> {
    const rows = await transaction
      .select({ id: userSessions.id })
      .from(userSessions)
      .where(eq(userSessions.id, sessionId))
      .for("no key update");
    return rows.length > 0;
  }

  /** The devices whose session has not expired. */
  listDevices(executor: Executor, userId: string, now: Date): Promise<PushDeviceRow[]> {
    return executor
      .select(getTableColumns(pushDevices))
      .from(pushDevices)
      .innerJoin(userSessions, eq(userSessions.id, pushDevices.sessionId))
      .where(and(eq(userSessions.userId, userId), gt(userSessions.expiresAt, now)));
  }

  async findDevice(sessionId: string): Promise<(PushDeviceRow & { locale: Locale }) | undefined> {
    const [device] = await this.database
      .select({ ...getTableColumns(pushDevices), locale: users.locale })
      .from(pushDevices)
      .innerJoin(userSessions, eq(userSessions.id, pushDevices.sessionId))
      .innerJoin(users, eq(users.id, userSessions.userId))
      .where(eq(pushDevices.sessionId, sessionId));
    return device;
  }

  async getSettings(userId: string): Promise<NotificationSettings> {
    const [settings] = await this.database
      .select()
      .from(notificationSettings)
      .where(eq(notificationSettings.userId, userId));
    return settings ?? DEFAULT_SETTINGS;
  }

  async updateSettings(
    executor: Executor,
    userId: string,
    changes: UpdateNotificationSettingsRequest,
  ): Promise<void> {
    await executor
      .insert(notificationSettings)
      .values({ ...DEFAULT_SETTINGS, ...changes, userId })
      .onConflictDoUpdate({ target: notificationSettings.userId, set: { ...changes, userId } });
  }
}
