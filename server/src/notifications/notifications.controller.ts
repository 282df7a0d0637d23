import { Body, Controller, Get, Post } from "@nestjs/common";
import { z } from "zod";
import { CurrentVisitor, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { RequestLocale } from "../common/locale.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type InboxNotification,
  inboxNotificationSchema,
  type MarkNotificationsReadRequest,
  markNotificationsReadRequestSchema,
} from "./notifications.schemas.js";
import { NotificationsService } from "./notifications.service.js";

@Controller("notifications")
@VisitorOnly()
export class NotificationsController {
  constructor(private readonly notificationsService: NotificationsService) {}

  @Get()
  @Responds(z.array(inboxNotificationSchema))
  listNotifications(
    @CurrentVisitor() visitor: Visitor,
    @RequestLocale() locale: Locale,
  ): Promise<InboxNotification[]> {
    return this.notificationsService.listNotifications(visitor, locale);
  }

  @Post("read")
  @RespondsNoContent()
  markNotificationsRead(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: markNotificationsReadRequestSchema }) request: MarkNotificationsReadRequest,
  ): Promise<void> {
    return this.notificationsService.markNotificationsRead(visitor, request.ids);
  }
}
