import { randomUUID } from "node:crypto";
import { drizzle } from "drizzle-orm/node-postgres";
import { Client } from "pg";
import { expect, it, vi } from "vitest";
import { CapacityRepository } from "../../src/bookings/capacity/capacity.repository.js";

// A statement that was sent later could arrive after the pipelined COMMIT, outside the transaction.
it("sends the lock and every update before applyChanges returns", () => {
  const client = new Client();
  const query = vi.spyOn(client, "query").mockImplementation(() => new Promise(() => undefined));
  const changes = (["roomNight", "tableSlot", "eventSession"] as const).map(resource => ({
    resource,
    refId: randomUUID(),
    startAt: new Date(),
    endAt: new Date(),
    dates: ["2027-06-10"],
    countDelta: 1,
  }));

  void new CapacityRepository().applyChanges(drizzle({ client }), changes);

  expect(query).toHaveBeenCalledTimes(1 + changes.length);
});
