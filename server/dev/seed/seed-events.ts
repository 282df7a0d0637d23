import { addMinutes } from "date-fns/addMinutes";
import { addDaysToDate, getWeekday, listDates, toInstant } from "../../src/common/istanbul-time.js";
import { getOnlyRow } from "../../src/database/database.js";
import {
  events,
  eventSessions,
  type ProgrammeRow,
  programmes,
} from "../../src/database/schema/events.js";
import { DEMO_EVENTS } from "../demo/catalogue.js";
import type { DemoEvent, ProgrammeKey } from "../demo/demo-types.js";
import { DEMO_PROGRAMMES } from "../demo/programmes.js";
import { seedBookings } from "./seed-bookings.js";
import {
  getCreatedAt,
  getPhotos,
  getRequiredValue,
  getVenueId,
  type SeedContext,
} from "./seed-context.js";

const CALENDAR_DAYS = 90;

export async function seedEvents(context: SeedContext): Promise<void> {
  const { transaction, today } = context;
  const programmesByKey = await seedProgrammes(context);

  for (const [index, demoEvent] of DEMO_EVENTS.entries()) {
    const { programmeKey, venueKey, photoNames, remainingCapacities = [] } = demoEvent;
    const programme = programmeKey && getRequiredValue(programmesByKey, programmeKey);
    const values = {
      ...demoEvent,
      venueId: getVenueId(context, venueKey),
      programmeId: programme?.id,
      photos: getPhotos(context, photoNames),
      createdAt: getCreatedAt(context, index),
    };
    const event = getOnlyRow(await transaction.insert(events).values(values).returning());

    const startInstants = listEventDates(today, programme).flatMap(date =>
      listStartInstants(demoEvent, date),
    );
    await transaction.insert(eventSessions).values(
      startInstants.map(startsAt => ({
        eventId: event.id,
        startsAt,
        endsAt: addMinutes(startsAt, demoEvent.durationMinutes),
        capacity: demoEvent.capacity,
      })),
    );
    await seedBookings(context, event, remainingCapacities);
  }
}

async function seedProgrammes(context: SeedContext): Promise<Map<ProgrammeKey, ProgrammeRow>> {
  const programmesByKey = new Map<ProgrammeKey, ProgrammeRow>();
  for (const { key, firstDayOffset, lastDayOffset, photoNames, ...columns } of DEMO_PROGRAMMES) {
    const rows = await context.transaction
      .insert(programmes)
      .values({
        ...columns,
        startDate: addDaysToDate(context.today, firstDayOffset),
        endDate: addDaysToDate(context.today, lastDayOffset),
        photos: getPhotos(context, photoNames),
      })
      .returning();
    programmesByKey.set(key, getOnlyRow(rows));
  }
  return programmesByKey;
}

function listEventDates(today: string, programme: ProgrammeRow | undefined): string[] {
  const dates = listDates(today, addDaysToDate(today, CALENDAR_DAYS));
  return programme
    ? dates.filter(date => date >= programme.startDate && date <= programme.endDate)
    : dates;
}

function listStartInstants({ timetable }: DemoEvent, date: string): Date[] {
  return timetable
    .filter(({ weekdays }) => weekdays.includes(getWeekday(date)))
    .flatMap(({ times }) => times.map(time => toInstant(date, time)));
}
