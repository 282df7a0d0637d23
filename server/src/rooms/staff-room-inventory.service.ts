import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../access/principals.js";
import { recordAuditEntry } from "../audit/record-audit-entry.js";
import { MAX_CHECK_IN_DAYS_AHEAD, MAX_STAY_NIGHTS } from "../bookings/booking-limits.js";
import { assertCapacityCoversBookings } from "../common/assert-capacity-covers-bookings.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { type DateRange, listRangeDates } from "../common/date-range.js";
import { addDaysToDate, toIstanbulDate } from "../common/istanbul-time.js";
import { ProblemException } from "../common/problem.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { RoomNightRow, RoomTypeRow } from "../database/schema/rooms.js";
import { RoomNightsRepository } from "./room-nights.repository.js";
import type {
  ExpiringAllotment,
  RoomInventory,
  RoomInventoryQuery,
  UpdateRoomInventoryRequest,
} from "./staff-room-inventory.schemas.js";
import { StaffRoomTypesRepository } from "./staff-room-types.repository.js";
import { StaffRoomTypesService } from "./staff-room-types.service.js";

@Injectable()
export class StaffRoomInventoryService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly nightsRepository: RoomNightsRepository,
    private readonly roomTypesRepository: StaffRoomTypesRepository,
    private readonly roomTypesService: StaffRoomTypesService,
  ) {}

  async listInventory(staff: Staff, query: RoomInventoryQuery): Promise<RoomInventory[]> {
    assertVenueAccess(staff, query.venueId);
    const allRoomTypes = await this.roomTypesRepository.listRoomTypes(this.database, query.venueId);
    const roomTypes = allRoomTypes.filter(roomType => roomType.archivedAt === null);
    const roomTypeIds = roomTypes.map(roomType => roomType.id);
    const nights = await this.nightsRepository.listNights(this.database, roomTypeIds, query);
    return roomTypes.map(roomType => toRoomInventory(roomType, nights, query));
  }

  /**
   * The allotments that no longer cover the longest stay from the latest check-in. That lists
   * each about a month before visitors can pick a check-in date that is closed.
   */
  listExpiringAllotments(staff: Staff, now: Date): Promise<ExpiringAllotment[]> {
    const startDate = toIstanbulDate(now);
    const endDate = addDaysToDate(startDate, MAX_CHECK_IN_DAYS_AHEAD + MAX_STAY_NIGHTS - 1);
    return this.roomTypesRepository.listAllotmentsEndingIn(this.database, staff, {
      startDate,
      endDate,
    });
  }

  /** Past nights are left as they are, and bookings keep the rates at which they were made. */
  updateInventory(
    staff: Staff,
    roomTypeId: string,
    request: UpdateRoomInventoryRequest,
  ): Promise<RoomInventory> {
    const { startDate, endDate, weekdays, version, ...values } = request;
    return this.database.transaction(async transaction => {
      const storedRoomType = await this.roomTypesService.lockRoomType(
        transaction,
        staff,
        roomTypeId,
      );
      assertCurrentVersion(storedRoomType.inventoryVersion, version);

      const dates = listEditableDates(request, weekdays, new Date());
      for (const night of await this.nightsRepository.lockNights(transaction, roomTypeId, dates)) {
        assertCapacityCoversBookings(values.capacity ?? night.capacity, night);
      }
      await this.nightsRepository.upsertNights(transaction, roomTypeId, dates, values);
      const roomType = await this.roomTypesRepository.updateRoomType(transaction, roomTypeId, {
        inventoryVersion: version + 1,
      });
      await recordAuditEntry(transaction, staff, {
        action: "update",
        entityType: "roomInventory",
        entityId: roomTypeId,
        entityLabel: `${roomType.name.en}, ${startDate} – ${endDate}`,
        venueId: roomType.venueId,
        changedFields: Object.keys(values),
      });

      const nights = await this.nightsRepository.listNights(transaction, [roomTypeId], request);
      return toRoomInventory(roomType, nights, request);
    });
  }
}

function listEditableDates(range: DateRange, weekdays: number[] | undefined, now: Date): string[] {
  const today = toIstanbulDate(now);
  const dates = listRangeDates(range, weekdays).filter(date => date >= today);
  if (dates.length === 0) {
    throw new ProblemException(
      "no_future_dates",
      `startDate, endDate and weekdays must select a date on or after ${today}`,
    );
  }
  return dates;
}

function toRoomInventory(
  roomType: RoomTypeRow,
  nights: RoomNightRow[],
  range: DateRange,
): RoomInventory {
  const nightsByDate = new Map(
    nights.filter(night => night.roomTypeId === roomType.id).map(night => [night.date, night]),
  );
  return {
    roomTypeId: roomType.id,
    name: roomType.name,
    nightlyRate: roomType.nightlyRate,
    version: roomType.inventoryVersion,
    nights: listRangeDates(range).map(date => {
      const { capacity = 0, bookedCount = 0, rate = null } = nightsByDate.get(date) ?? {};
      const hasDatedRate = rate !== null;
      return { date, capacity, bookedCount, rate: rate ?? roomType.nightlyRate, hasDatedRate };
    }),
  };
}
