import { Inject, Injectable } from "@nestjs/common";
import type { Visitor } from "../../access/principals.js";
import { lockVisitorAccount } from "../../bookings/account-locks.js";
import { ProblemException } from "../../common/problem.js";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import { PushRepository } from "./push.repository.js";
import type {
  NotificationSettings,
  RegisterDeviceRequest,
  UpdateNotificationSettingsRequest,
} from "./push.schemas.js";

@Injectable()
export class PushService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly pushRepository: PushRepository,
  ) {}

  async registerDevice({ sessionId }: Visitor, request: RegisterDeviceRequest): Promise<void> {
    await this.database.transaction(async transaction => {
      if (!(await this.pushRepository.lockSession(transaction, sessionId))) {
        throw new ProblemException("unauthenticated", "The session has ended");
      }
      await this.pushRepository.saveDevice(transaction, { ...request, sessionId });
    });
  }

  getSettings(visitor: Visitor): Promise<NotificationSettings> {
    return this.pushRepository.getSettings(visitor.id);
  }

  async updateSettings(
    visitor: Visitor,
    changes: UpdateNotificationSettingsRequest,
  ): Promise<NotificationSettings> {
    await this.database.transaction(async transaction => {
      await lockVisitorAccount(transaction, visitor.id);
      await this.pushRepository.updateSettings(transaction, visitor.id, changes);
    });
    return this.getSettings(visitor);
  }
}
