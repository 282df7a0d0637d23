import { eq } from "drizzle-orm";
import fc from "fast-check";
import { addDaysToDate } from "../../../src/common/istanbul-time.js";
import { getOnlyRow } from "../../../src/database/database.js";
import { eventSessions } from "../../../src/database/schema/events.js";
import { DINNER_HOURS } from "../../tables/schedule-factories.js";
import type { Cluster } from "./cluster.js";
import type { Credentials } from "./load-client.js";
import { FIRST_DATE, LAST_DATE, type Target } from "./mixed-inventory.js";

const NIGHTLY_RATE = 6000;
const DATE_RANGE = { startDate: FIRST_DATE, endDate: LAST_DATE };

const stayArbitrary = fc
  .record({ dayOffset: fc.nat(3), nightCount: fc.integer({ min: 1, max: 3 }) })
  .map(({ dayOffset, nightCount }) => ({
    checkIn: addDaysToDate(FIRST_DATE, dayOffset),
    checkOut: addDaysToDate(FIRST_DATE, dayOffset + nightCount),
    expectedTotalPrice: String(nightCount * NIGHTLY_RATE),
  }));

/** Each scenario is the life of one booking: creation, a change, a swap, and maybe cancellation. */
export function generateScenarios(targets: Target[], count: number) {
  const scenarioArbitrary = fc.record({
    target: fc.constantFrom(...targets),
    stays: fc.tuple(stayArbitrary, stayArbitrary, stayArbitrary),
    isChangeAccepted: fc.boolean(),
    isCancelledByVisitor: fc.boolean(),
    isCancelledByStaff: fc.boolean(),
  });
  return fc.sample(scenarioArbitrary, { numRuns: count, seed: 8, unbiased: true });
}

type Scenario = ReturnType<typeof generateScenarios>[number];

export class MixedWorkload {
  /** Such as `swap room`: the operations that the servers accepted at least once. */
  readonly acceptedOperations = new Set<string>();

  constructor(
    private readonly cluster: Cluster,
    private readonly targets: Target[],
    private readonly staff: Credentials,
  ) {}

  async runScenario(visitor: Credentials, scenario: Scenario) {
    const { kind, refId } = scenario.target;
    const otherTarget = this.targets.find(target => target.kind === kind && target.refId !== refId);
    const stays = kind === "room" ? scenario.stays : [];
    const request = { kind, refId, guests: 1, ...stays[0] };
    const { status, body: booking } = await this.cluster.loadClient.createBooking(visitor, request);
    if (status !== 201) {
      return;
    }

    const path = `/bookings/${booking.id}`;
    await this.sendWrite(`change ${kind}`, visitor, "PATCH", path, { guests: 2, ...stays[1] });
    if (kind === "room") {
      await this.sendStaffAction(booking, "confirm");
    }
    await this.sendWrite(`swap ${kind}`, visitor, "PATCH", path, {
      refId: otherTarget?.refId,
      ...stays[2],
    });
    if (kind === "room") {
      const answer = scenario.isChangeAccepted ? "accept" : "decline";
      await this.sendStaffAction(booking, `change-request/${answer}`);
    }
    await Promise.all([
      scenario.isCancelledByStaff && this.sendStaffAction(booking, "cancel"),
      scenario.isCancelledByVisitor &&
        this.sendWrite(`cancel ${kind}`, visitor, "PATCH", path, { status: "cancelled" }),
    ]);
  }

  async editCapacity({ kind, refId, venueId }: Target, capacity: number) {
    const operation = `edit capacity ${kind}`;
    if (kind === "room") {
      const rows = await this.readAsStaff("/staff/room-inventory", { venueId, ...DATE_RANGE });
      const { version } = rows.find((row: { roomTypeId: string }) => row.roomTypeId === refId);
      const body = { ...DATE_RANGE, capacity, version };
      await this.sendWrite(operation, this.staff, "PATCH", `/staff/room-inventory/${refId}`, body);
    } else if (kind === "table") {
      const path = `/staff/table-schedules/${venueId}`;
      const { version } = await this.readAsStaff(path);
      const exceptions = [
        { date: FIRST_DATE, meal: "dinner", hours: { ...DINNER_HOURS, capacity } },
      ];
      await this.sendWrite(operation, this.staff, "PUT", path, { weekly: [], exceptions, version });
    } else {
      const { eventId } = getOnlyRow(
        await this.cluster.database.select().from(eventSessions).where(eq(eventSessions.id, refId)),
      );
      const sessions = await this.readAsStaff("/staff/event-sessions", { eventId, ...DATE_RANGE });
      const body = {
        ...sessions.find((session: { id: string }) => session.id === refId),
        capacity,
      };
      await this.sendWrite(operation, this.staff, "PUT", `/staff/event-sessions/${refId}`, body);
    }
  }

  private async sendStaffAction({ id, kind }: { id: string; kind: string }, action: string) {
    const path = `/staff/bookings/${id}`;
    const { version } = await this.readAsStaff(path);
    const body = { version, reason: "Closed for repairs" };
    await this.sendWrite(`staff ${action} ${kind}`, this.staff, "POST", `${path}/${action}`, body);
  }

  private async readAsStaff(path: string, query: Record<string, string> = {}) {
    const url = `${path}?${new URLSearchParams(query)}`;
    return (await this.cluster.loadClient.sendWithRetries(this.staff, "GET", url)).body;
  }

  private async sendWrite(
    operation: string,
    credentials: Credentials,
    method: string,
    path: string,
    body: object,
  ) {
    const { status } = await this.cluster.loadClient.sendWithRetries(
      credentials,
      method,
      path,
      body,
    );
    if (status < 300) {
      this.acceptedOperations.add(operation);
    }
  }
}
