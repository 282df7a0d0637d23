import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { tableSlots } from "../../src/database/schema/tables.js";
import { bookAsNewVisitor, buildTableRequest } from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("purge_past_table_slots", () => {
  it("deletes the unbooked slots that are more than 30 days old", async () => {
    await createTableSlot(server, { date: "2027-05-01" });
    await createTableSlot(server, { date: "2027-05-02" });

    await server.runScheduledJob("purge_past_table_slots");

    expect(await server.database.select().from(tableSlots)).toMatchObject([{ date: "2027-05-02" }]);
  });

  it("keeps the slot of a cancelled booking", async () => {
    const request = buildTableRequest(await createTableSlot(server));
    const { client, path } = await bookAsNewVisitor(server, request);
    await client.patch(path).send({ status: "cancelled" }).expect(200);
    vi.setSystemTime(toInstant("2027-12-01", "12:00"));

    await server.runScheduledJob("purge_past_table_slots");

    expect(await server.database.$count(tableSlots)).toBe(1);
  });
});
