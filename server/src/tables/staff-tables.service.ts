import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../access/principals.js";
import { listChangedFields } from "../audit/list-changed-fields.js";
import { recordAuditEntry } from "../audit/record-audit-entry.js";
import { assertCapacityCoversBookings } from "../common/assert-capacity-covers-bookings.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { getVenueOfType } from "../venues/get-venue-of-type.js";
import { getFirstScheduleDate } from "./slot-schedule.js";
import type {
  SaveTableScheduleRequest,
  StaffTableSchedule,
  StaffTableSlot,
} from "./staff-tables.schemas.js";
import { TableSchedulesRepository } from "./table-schedules.repository.js";
import { TableSlotsRepository } from "./table-slots.repository.js";
import { TableSlotsService } from "./table-slots.service.js";

@Injectable()
export class StaffTablesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly schedulesRepository: TableSchedulesRepository,
    private readonly slotsRepository: TableSlotsRepository,
    private readonly slotsService: TableSlotsService,
  ) {}

  async getSchedule(staff: Staff, venueId: string): Promise<StaffTableSchedule> {
    assertVenueAccess(staff, venueId);
    await getVenueOfType(this.database, venueId, "restaurant");
    return this.loadSchedule(this.database, venueId, new Date());
  }

  /** Replaces the schedule and updates the slots in one transaction. No booking is cancelled. */
  saveSchedule(
    staff: Staff,
    venueId: string,
    { version, ...schedule }: SaveTableScheduleRequest,
  ): Promise<StaffTableSchedule> {
    assertVenueAccess(staff, venueId);
    const now = new Date();
    return this.database.transaction(async transaction => {
      await this.schedulesRepository.lockSchedule(transaction, venueId);
      const venue = await getVenueOfType(transaction, venueId, "restaurant");
      const previousSchedule = await this.loadSchedule(transaction, venueId, now);
      assertCurrentVersion(previousSchedule.version, version);

      await this.schedulesRepository.replaceSchedule(transaction, venueId, schedule, version + 1);
      for (const slot of await this.slotsService.applySchedule(transaction, venueId, now)) {
        assertCapacityCoversBookings(slot.capacity, slot);
      }

      const savedSchedule = await this.loadSchedule(transaction, venueId, now);
      const { weekly, exceptions } = savedSchedule;
      await recordAuditEntry(transaction, staff, {
        action: "update",
        entityType: "tableSchedule",
        entityId: venueId,
        entityLabel: venue.name.en,
        venueId,
        changedFields: listChangedFields(previousSchedule, { weekly, exceptions }),
      });
      return savedSchedule;
    });
  }

  async listSlots(staff: Staff, venueId: string, date: string): Promise<StaffTableSlot[]> {
    assertVenueAccess(staff, venueId);
    const slots = await this.slotsRepository.listSlotsOnDate(this.database, venueId, date);
    return slots.map(slot => ({
      ...slot,
      startsAt: slot.startsAt.toISOString(),
      endsAt: slot.endsAt.toISOString(),
    }));
  }

  private async loadSchedule(
    executor: Executor,
    venueId: string,
    now: Date,
  ): Promise<StaffTableSchedule> {
    // Read first: if a save commits in between, this copy is stale and cannot overwrite it.
    const version = await this.schedulesRepository.getVersion(executor, venueId);
    const firstDate = getFirstScheduleDate(now);
    const schedule = await this.schedulesRepository.getSchedule(executor, venueId, firstDate);
    const outsideBookings = await this.slotsRepository.summarizeBookingsInClosedSlots(
      executor,
      venueId,
      now,
    );
    return {
      ...schedule,
      version,
      outsideBookingCount: outsideBookings.bookingCount,
      firstOutsideBookingDate: outsideBookings.firstDate,
    };
  }
}
