import { Inject, Injectable } from "@nestjs/common";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import { Notifier } from "../notifier.js";
import { BookingChangeRepository } from "./booking-change.repository.js";
import { createBookingMessage } from "./booking-message.js";

@Injectable()
export class BookingNotifier {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly bookingChangeRepository: BookingChangeRepository,
    private readonly notifier: Notifier,
  ) {}

  async notifyOfChange(historyEntryId: number): Promise<void> {
    const change = await this.bookingChangeRepository.findChange(historyEntryId);
    const message = change && createBookingMessage(change);
    if (message) {
      await this.database.transaction(transaction =>
        this.notifier.notifyVisitor(transaction, message),
      );
    }
  }
}
