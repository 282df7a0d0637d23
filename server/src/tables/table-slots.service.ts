import { Inject, Injectable, type OnModuleInit } from "@nestjs/common";
import { addDaysToDate, toIstanbulDate } from "../common/istanbul-time.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { JobWorker } from "../jobs/job-worker.js";
import { listSlotChanges } from "./slot-changes.js";
import {
  getEarliestSlotStart,
  getFirstScheduleDate,
  listScheduledSlots,
  type ScheduledSlot,
} from "./slot-schedule.js";
import { TableSchedulesRepository } from "./table-schedules.repository.js";
import { type FreeSlotFilter, TableSlotsRepository } from "./table-slots.repository.js";
import type {
  NextAvailableDate,
  OpenMeals,
  OpenMealsQuery,
  TableSlot,
  TableSlotsQuery,
} from "./table-slots.schemas.js";

/** 21:00 UTC is midnight in Istanbul, when one more date becomes bookable. */
const GENERATION_CRON_EXPRESSION = "0 21 * * *";
/** Until then, staff see a past day with its empty slots too. */
const PAST_SLOT_RETENTION_DAYS = 30;

/** The capacity of a booking that is being changed, which counts as free. */
interface HeldSlot {
  slotId: string;
  guests: number;
}

@Injectable()
export class TableSlotsService implements OnModuleInit {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly slotsRepository: TableSlotsRepository,
    private readonly schedulesRepository: TableSchedulesRepository,
    private readonly jobWorker: JobWorker,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerSchedule("generate_table_slots", GENERATION_CRON_EXPRESSION, () =>
      this.generateSlots(),
    );
    this.jobWorker.registerSchedule("purge_past_table_slots", "47 1 * * *", () =>
      this.purgePastSlots(new Date()),
    );
  }

  /** The slots that the party can book, in order of start. */
  listSlots(query: TableSlotsQuery, heldSlot?: HeldSlot): Promise<TableSlot[]> {
    return this.slotsRepository.listFreeSlots(toFilter(query, heldSlot));
  }

  async findNextAvailableDate(query: TableSlotsQuery): Promise<NextAvailableDate> {
    return { date: await this.slotsRepository.findNextFreeDate(toFilter(query)) };
  }

  /** Tells a full meal, which has a waitlist, from one that is over or not served that day. */
  async getOpenMeals(query: OpenMealsQuery): Promise<OpenMeals> {
    // A party of 0 fits a full slot too.
    const slots = await this.listSlots({ ...query, partySize: 0 });
    return { meals: [...new Set(slots.map(slot => slot.meal))] };
  }

  /** Applies the schedule of one venue, or of each in turn. A repeated run writes nothing. */
  async generateSlots(venueId?: string): Promise<void> {
    const venueIds = venueId
      ? [venueId]
      : await this.schedulesRepository.listScheduledVenueIds(this.database);
    for (const id of venueIds) {
      await this.database.transaction(async transaction => {
        await this.schedulesRepository.lockSchedule(transaction, id);
        await this.applySchedule(transaction, id, new Date());
      });
    }
  }

  /**
   * Makes the upcoming slots match the stored schedule, which `transaction` must have locked.
   * Returns the changed slots, each with its scheduled capacity and its booked count.
   */
  async applySchedule(
    transaction: Executor,
    venueId: string,
    now: Date,
  ): Promise<(ScheduledSlot & { bookedCount: number })[]> {
    const firstDate = getFirstScheduleDate(now);
    const schedule = await this.schedulesRepository.getSchedule(transaction, venueId, firstDate);
    const storedSlots = await this.slotsRepository.listUpcomingSlots(transaction, venueId, now);
    const changes = listSlotChanges(storedSlots, listScheduledSlots(schedule, now));

    const changedIds = changes.map(change => change.id).filter(id => id !== undefined);
    const lockedSlots = await this.slotsRepository.lockSlots(transaction, changedIds);
    await this.slotsRepository.upsertSlots(transaction, venueId, changes);

    const bookedCounts = new Map<string | undefined, number>(
      lockedSlots.map(slot => [slot.id, slot.bookedCount]),
    );
    return changes.map(change => ({ ...change, bookedCount: bookedCounts.get(change.id) ?? 0 }));
  }

  private purgePastSlots(now: Date): Promise<void> {
    const firstKeptDate = addDaysToDate(toIstanbulDate(now), -PAST_SLOT_RETENTION_DAYS);
    return this.slotsRepository.deleteUnbookedSlots(this.database, firstKeptDate);
  }
}

function toFilter(
  { date, partySize, meal, venueId }: TableSlotsQuery,
  heldSlot?: HeldSlot,
): FreeSlotFilter {
  return {
    date,
    partySize,
    meal: meal ?? null,
    venueId: venueId ?? null,
    earliestStartsAt: getEarliestSlotStart(new Date()),
    heldSlotId: heldSlot?.slotId ?? null,
    heldGuests: heldSlot?.guests ?? 0,
  };
}
