import { Inject, Injectable } from "@nestjs/common";
import { lockVisitorAccount } from "../bookings/account-locks.js";
import { BookingCreationService } from "../bookings/creation/booking-creation.service.js";
import { BookingDetailsRepository } from "../bookings/booking-details.repository.js";
import { toBooking } from "../bookings/booking.mapper.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { ProblemException } from "../common/problem.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { BookingRow } from "../database/schema/bookings.js";
import type { Locale } from "../database/schema/columns.js";
import type { PlanItemRow } from "../database/schema/plans.js";
import {
  assertNoOverlap,
  assertValidPlanDates,
  getFirstPlanDate,
  hasSameItems,
} from "./plan-rules.js";
import { toPlanDay, toPlanItemRows } from "./plan.mapper.js";
import { PlanRepository } from "./plan.repository.js";
import type { BookedPlan, BookPlanRequest, PlanDay, SavePlanRequest } from "./plan.schemas.js";

@Injectable()
export class PlanService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: PlanRepository,
    private readonly bookingCreationService: BookingCreationService,
    private readonly bookingDetailsRepository: BookingDetailsRepository,
  ) {}

  async getPlan(userId: string, locale: Locale): Promise<PlanDay[]> {
    const firstDate = getFirstPlanDate(new Date());
    const days = await this.repository.listDays(this.database, userId, firstDate);
    return days.map(day => toPlanDay(day, locale));
  }

  savePlan(userId: string, request: SavePlanRequest, locale: Locale): Promise<PlanDay> {
    return this.database.transaction(async transaction => {
      await lockVisitorAccount(transaction, userId);
      return this.saveDay(transaction, userId, request, locale);
    });
  }

  async bookPlan(
    userId: string,
    body: BookPlanRequest,
    idempotencyKey: string,
    locale: Locale,
  ): Promise<BookedPlan> {
    const requests = body.items.flatMap(item => item.booking ?? []);
    if (requests.length === 0) {
      return { day: await this.savePlan(userId, body, locale), bookings: [] };
    }

    const bookingIds = await this.bookingCreationService.createVisitorBookings({
      userId,
      requests,
      idempotencyKey,
      body,
      onInserted: async (transaction, bookings) => {
        await this.saveDay(transaction, userId, linkBookings(body, bookings), locale);
      },
    });
    const day = await this.repository.getDay(this.database, userId, body.date);
    const bookings = await this.bookingDetailsRepository.listByIds(bookingIds);
    return {
      day: toPlanDay(day, locale),
      bookings: bookings.map(details => toBooking(details, locale)),
    };
  }

  /** `transaction` must have locked the account. */
  private async saveDay(
    transaction: Executor,
    userId: string,
    request: SavePlanRequest,
    locale: Locale,
  ): Promise<PlanDay> {
    assertValidPlanDates(request, new Date());
    const { date, version } = request;
    const rows = toPlanItemRows(userId, request);

    // A retry finds its own items stored, under the next version.
    const storedDay = await this.repository.getDay(transaction, userId, date);
    const storedRows = storedDay.items.map(details => details.item);
    if (hasSameItems(storedRows, rows)) {
      return toPlanDay(storedDay, locale);
    }
    assertCurrentVersion(storedDay.version, version);
    await this.assertOwnBookings(transaction, userId, rows);
    await this.repository.replaceDay(transaction, { userId, date, version: version + 1 }, rows);

    // Reading the day back gives booked items their times. An overlap rolls the save back.
    const day = toPlanDay(await this.repository.getDay(transaction, userId, date), locale);
    assertNoOverlap(day.items);
    return day;
  }

  private async assertOwnBookings(
    transaction: Executor,
    userId: string,
    rows: PlanItemRow[],
  ): Promise<void> {
    const ids = rows.flatMap(row => row.bookingId ?? []);
    const ownIds = await this.repository.listOwnBookingIds(transaction, userId, ids);
    const unknownId = ids.find(id => !ownIds.includes(id));
    if (unknownId) {
      throw new ProblemException("not_found", `No booking with id ${unknownId}`);
    }
  }
}

/** Gives each item that holds a booking request the id of the booking made for it. */
function linkBookings(request: BookPlanRequest, bookings: BookingRow[]): SavePlanRequest {
  const otherItems = request.items.filter(item => !item.booking);
  const bookedItems = request.items
    .filter(item => item.booking)
    .map((item, index) => ({ ...item, bookingId: bookings[index]?.id }));
  return { ...request, items: [...otherItems, ...bookedItems] };
}
