import { Injectable } from "@nestjs/common";
import type { Visitor } from "../access/principals.js";
import type { Locale } from "../database/schema/columns.js";
import { createDeepLink } from "./app-links.js";
import { NotificationsRepository } from "./notifications.repository.js";
import { type InboxNotification, MAX_LISTED_NOTIFICATIONS } from "./notifications.schemas.js";

@Injectable()
export class NotificationsService {
  constructor(private readonly notificationsRepository: NotificationsRepository) {}

  async listNotifications(visitor: Visitor, locale: Locale): Promise<InboxNotification[]> {
    const rows = await this.notificationsRepository.listInboxNotifications(
      visitor.id,
      MAX_LISTED_NOTIFICATIONS,
    );
    return rows.map(row => ({
      id: row.id,
      type: row.type,
      title: row.title[locale],
      body: row.body[locale],
      target: row.target,
      url: createDeepLink(row.target),
      readAt: row.readAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  markNotificationsRead(visitor: Visitor, ids: string[]): Promise<void> {
    return this.notificationsRepository.markRead(visitor.id, ids, new Date());
  }
}
