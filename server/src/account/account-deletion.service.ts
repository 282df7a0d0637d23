import { Inject, Injectable } from "@nestjs/common";
import type { Visitor } from "../access/principals.js";
import { ACTIVE_STATUSES } from "../bookings/rules/booking-status.js";
import { ProblemException } from "../common/problem.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { AccountDeletionRepository } from "./account-deletion.repository.js";
import { lockVisitorAccount } from "../bookings/account-locks.js";

@Injectable()
export class AccountDeletionService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly accountDeletionRepository: AccountDeletionRepository,
  ) {}

  async deleteAccount(visitor: Visitor): Promise<void> {
    const now = new Date();
    await this.database.transaction(async transaction => {
      // A new booking takes the same lock, so it is either counted here or finds no account.
      await lockVisitorAccount(transaction, visitor.id);
      const bookings = await this.accountDeletionRepository.lockBookings(transaction, visitor.id);
      const futureBookings = bookings.filter(
        ({ status, startAt }) => ACTIVE_STATUSES.includes(status) && startAt > now,
      );
      if (futureBookings.length > 0) {
        throw new ProblemException(
          "account_has_future_bookings",
          `Expected 0 bookings that have not started, found ${futureBookings.length}`,
        );
      }
      await this.accountDeletionRepository.detachBookings(transaction, visitor.id, now);
      await this.accountDeletionRepository.deleteUser(transaction, visitor.id);
    });
  }
}
