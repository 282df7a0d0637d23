import { Body, Controller, Get, Patch, Put } from "@nestjs/common";
import { CurrentVisitor, VisitorOnly } from "../../access/access.decorators.js";
import type { Visitor } from "../../access/principals.js";
import { Responds, RespondsNoContent } from "../../common/responds.decorator.js";
import {
  type NotificationSettings,
  notificationSettingsSchema,
  type RegisterDeviceRequest,
  registerDeviceRequestSchema,
  type UpdateNotificationSettingsRequest,
  updateNotificationSettingsRequestSchema,
} from "./push.schemas.js";
import { PushService } from "./push.service.js";

@Controller("notifications")
@VisitorOnly()
export class PushController {
  constructor(private readonly pushService: PushService) {}

  @Put("device")
  @RespondsNoContent()
  registerDevice(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: registerDeviceRequestSchema }) request: RegisterDeviceRequest,
  ): Promise<void> {
    return this.pushService.registerDevice(visitor, request);
  }

  @Get("settings")
  @Responds(notificationSettingsSchema)
  getNotificationSettings(@CurrentVisitor() visitor: Visitor): Promise<NotificationSettings> {
    return this.pushService.getSettings(visitor);
  }

  @Patch("settings")
  @Responds(notificationSettingsSchema)
  updateNotificationSettings(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: updateNotificationSettingsRequestSchema })
    changes: UpdateNotificationSettingsRequest,
  ): Promise<NotificationSettings> {
    return this.pushService.updateSettings(visitor, changes);
  }
}
