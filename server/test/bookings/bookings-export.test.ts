import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { auditEntries } from "../../src/database/schema/audit.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
} from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function exportCsv() {
  const { client } = await createStaff(server, "administrator");
  return client.get("/staff/bookings/export").set("Accept-Language", "tr");
}

describe("GET /staff/bookings/export", () => {
  it("has a BOM, semicolons, Turkish dates and a decimal comma", async () => {
    const roomType = await createOpenRoomType(server, { nightlyRate: "4250.25" });
    const { booking } = await bookAsNewVisitor(
      server,
      buildStayRequest(roomType, { expectedTotalPrice: "8500.50" }),
      { name: "Ayşe Işık", phone: "+905321234567", email: "ayse@example.com" },
    );

    const response = await exportCsv();

    const [header, row] = response.text.split("\r\n");
    expect(response.headers["content-type"]).toBe("text/csv; charset=utf-8");
    expect(header).toMatch(/^\uFEFF"Kod";"Durum";/);
    expect(row).toBe(
      `"${booking.code}";"Onay bekliyor";"Oda";"Liman Evi";"Rıhtım Odası";"10.06.2027";"15:00";` +
        `"12.06.2027";2;0;"Ayşe Işık";"(+90) 532 123 45 67";"ayse@example.com";;"8500,50";`,
    );
  });

  it.each([
    ["=1+1", `"'=1+1"`],
    ["1/2", `"'1/2"`],
    ['Cake; "no nuts"\nThanks', '"Cake; ""no nuts""\nThanks"'],
  ])("keeps the note %j as text in one cell", async (note, expectedCell) => {
    await bookAsNewVisitor(server, buildTableRequest(await createTableSlot(server), { note }));

    expect((await exportCsv()).text).toContain(`;${expectedCell};`);
  });

  it("is audited without the search text", async () => {
    const { client } = await createStaff(server, "administrator");

    await client.get("/staff/bookings/export").query({ search: "Ayşe", startDate: "2027-06-01" });

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { action: "export", entityLabel: "2027-06-01 – … (0)" },
    ]);
  });

  it("refuses more than 10,000 rows and truncates nothing", async () => {
    await bookAsNewVisitor(server, buildTableRequest(await createTableSlot(server)));
    const columns = sql`kind, status, venue_id, table_slot_id, service_date, start_at, end_at, guests`;
    await server.database.execute(sql`
      insert into bookings (code, ${columns})
      select number, ${columns} from bookings, generate_series(1, 10000) as number
    `);

    expect(await exportCsv()).toMatchObject(buildProblem(422, "export_too_large"));
  });
});
