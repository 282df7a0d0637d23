import { Inject, Injectable } from "@nestjs/common";
import type { Visitor } from "../access/principals.js";
import { lockVisitorAccount } from "../bookings/account-locks.js";
import { ProblemException } from "../common/problem.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import { Notifier } from "../notifications/notifier.js";
import { createWaitlistMessage } from "./waitlist-message.js";
import { toNewWaitlistEntry, toWaitlistEntry } from "./waitlist.mapper.js";
import { WaitlistRepository } from "./waitlist.repository.js";
import type { CreateWaitlistEntryRequest, WaitlistEntry } from "./waitlist.schemas.js";

const MAX_ENTRIES_PER_ACCOUNT = 20;

@Injectable()
export class WaitlistService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly notifier: Notifier,
    private readonly waitlistRepository: WaitlistRepository,
  ) {}

  async createEntry(
    visitor: Visitor,
    request: CreateWaitlistEntryRequest,
    locale: Locale,
  ): Promise<WaitlistEntry> {
    if (!(await this.waitlistRepository.hasReferencedRow(request))) {
      throw new ProblemException("not_found", "sessionId or venueId does not exist");
    }
    const now = new Date();
    // The checks are conditions on a stored entry, so they follow the write and roll it back.
    return this.database.transaction(async transaction => {
      await lockVisitorAccount(transaction, visitor.id);
      const id = await this.waitlistRepository.upsertEntry(transaction, {
        ...toNewWaitlistEntry(visitor.id, request),
        createdAt: now,
      });
      const records = await this.waitlistRepository.listUnexpiredRecords(
        transaction,
        visitor.id,
        now,
      );
      const record = records.find(({ entry }) => entry.id === id);
      if (!record || !(await this.waitlistRepository.isEntryBookable(transaction, id, now))) {
        throw new ProblemException("not_bookable", "The session or meal is past or closed");
      }
      if (records.length > MAX_ENTRIES_PER_ACCOUNT) {
        throw new ProblemException(
          "waitlist_limit_reached",
          `An account holds at most ${MAX_ENTRIES_PER_ACCOUNT} waitlist entries`,
        );
      }
      return toWaitlistEntry(record, locale);
    });
  }

  async listEntries(visitor: Visitor, locale: Locale): Promise<WaitlistEntry[]> {
    const records = await this.waitlistRepository.listUnexpiredRecords(
      this.database,
      visitor.id,
      new Date(),
    );
    return records.map(record => toWaitlistEntry(record, locale));
  }

  /** A missing entry is no error: its alert may have just removed it. */
  async deleteEntry(visitor: Visitor, id: string): Promise<void> {
    await this.waitlistRepository.deleteEntry(this.database, visitor.id, id);
  }

  /** Purges expired and booked entries, then alerts and removes each entry whose party now fits. */
  async checkEntries(now: Date): Promise<void> {
    await this.waitlistRepository.deleteObsoleteEntries(now);
    for (const record of await this.waitlistRepository.listAvailableRecords(now)) {
      await this.database.transaction(async transaction => {
        // Of concurrent checks, only the one that deletes the entry sends its alert.
        if (
          await this.waitlistRepository.deleteEntry(transaction, record.user.id, record.entry.id)
        ) {
          await this.notifier.notifyVisitor(transaction, createWaitlistMessage(record, now));
        }
      });
    }
  }
}
