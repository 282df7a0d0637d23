import { Inject, Injectable } from "@nestjs/common";
import { listChangedFields } from "../../audit/list-changed-fields.js";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import type { ChangeRequestRow } from "../../database/schema/bookings.js";
import {
  type Actor,
  assertBookingAccess,
  type BookingContext,
  type BookingState,
} from "../booking-context.js";
import {
  assertActionAllowed,
  type ChangeAction,
  getNextStatus,
} from "../rules/booking-transitions.js";
import { BookingsRepository, type BookingValues } from "../bookings.repository.js";
import { listCapacityChanges } from "../capacity/capacity-holds.js";
import { CapacityRepository } from "../capacity/capacity.repository.js";
import { recordBookingAction } from "../record-booking-action.js";

/** The reason for a declined change stays on the booking until the next of these actions. */
const STAY_CHANGE_ACTIONS: ChangeAction[] = ["changeDeclined", "changeRequested", "modified"];

export interface BookingChange {
  action: ChangeAction;
  values?: Partial<BookingValues>;
  /** Replaces the open change request; null removes it. */
  changeRequest?: ChangeRequestRow | null;
  /** Written by staff for the visitor. */
  reason?: string | null;
}

/** Decides what happens to a locked booking. null leaves it as it is. */
export type ChangeResolver = (
  state: BookingState,
  context: BookingContext,
) => BookingChange | null | Promise<BookingChange | null>;

/** Every change to a stored booking goes through here, so its history and capacity follow it. */
@Injectable()
export class BookingChangesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly capacityRepository: CapacityRepository,
  ) {}

  /** In one transaction: locks the booking, checks access and applies the resolved change. */
  async changeBooking(actor: Actor, id: string, resolveChange: ChangeResolver): Promise<void> {
    await this.database.transaction(async transaction => {
      const state = await this.bookingsRepository.lockBooking(transaction, id);
      assertBookingAccess(actor, id, state);

      const context = { transaction, actor, now: new Date() };
      const change = await resolveChange(state, context);
      if (change) {
        await this.applyChange(context, state, change);
      }
    });
  }

  /** The transaction of `context` must have locked the booking. */
  async applyChange(
    context: BookingContext,
    previous: BookingState,
    change: BookingChange,
  ): Promise<void> {
    assertActionAllowed(context, previous.booking, change.action);
    const next = await this.saveState(context, previous, change);
    await recordBookingAction(context, next.booking, {
      action: change.action,
      reason: change.reason,
      changedFields: listChangedFields(previous.booking, change.values ?? {}),
    });
    const capacityChanges = listCapacityChanges([previous], [next]);
    await this.capacityRepository.applyChanges(context.transaction, capacityChanges);
  }

  private async saveState(
    { transaction, now }: BookingContext,
    previous: BookingState,
    { action, values, reason = null, changeRequest = previous.changeRequest }: BookingChange,
  ): Promise<BookingState> {
    const { id, version, serviceDate } = previous.booking;
    const isDateChanged = values?.serviceDate !== undefined && values.serviceDate !== serviceDate;
    const status = getNextStatus(previous.booking, action);
    const replacesReason =
      status !== previous.booking.status || STAY_CHANGE_ACTIONS.includes(action);
    const booking = await this.bookingsRepository.updateBooking(transaction, id, {
      ...values,
      // A check-in applies to one date. Otherwise the code would scan as used on the new one.
      checkedInAt: isDateChanged ? null : values?.checkedInAt,
      status,
      statusReason: replacesReason ? reason : undefined,
      version: version + 1,
      updatedAt: now,
    });

    const openRequest = status === "confirmed" ? changeRequest : null;
    if (openRequest !== previous.changeRequest) {
      await this.bookingsRepository.replaceChangeRequest(transaction, id, openRequest);
    }
    return { booking, changeRequest: openRequest };
  }
}
