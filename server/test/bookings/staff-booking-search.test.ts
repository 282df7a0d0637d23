import { describe, expect, it } from "vitest";
import { users } from "../../src/database/schema/users.js";
import {
  bookAsNewVisitor,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
} from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { postPhoneBooking } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function bookTable(name: string, date = "2027-06-12") {
  const slot = await createTableSlot(server, { date });
  return bookAsNewVisitor(server, buildTableRequest(slot), { name });
}

async function searchNames(query: object) {
  const { client } = await createStaff(server, "administrator");
  const response = await client.get("/staff/bookings").query(query).expect(200);
  return response.body.items.map((booking: { guestName: string }) => booking.guestName);
}

describe("GET /staff/bookings", () => {
  it.each([
    ["Ayşe Işık", ["ayse isik", "AYŞE IŞIK", "ışık ay", "ISIK"]],
    ["İlker Çağlayan", ["ilker", "ILKER", "İLKER", "caglayan"]],
    ["Ilgin Gunes", ["Ilgın Güneş"]],
    ["Søren O’Brien-Weiß", ["soren", "o'brien", "obrien", "weiss", "O'Brien-Weiss"]],
  ])("finds %s however it is typed", async (name, searchTexts) => {
    await bookTable(name);
    await bookTable("Deniz Kaya");

    for (const search of searchTexts) {
      expect(await searchNames({ search }), search).toEqual([name]);
    }
  });

  it("reads operators and wildcards as text", async () => {
    await bookTable("Deniz Kaya");

    for (const search of ["%", "x | d", "!x", "x:* & (", "\\", "'"]) {
      expect(await searchNames({ search }), search).toEqual([]);
    }
  });

  it("finds a phone booking by its guest's name", async () => {
    const { client } = await createStaff(server, "administrator");
    await postPhoneBooking(client, { booking: buildTableRequest(await createTableSlot(server)) });

    expect(await searchNames({ search: "aydin" })).toEqual(["Cem Aydın"]);
  });

  it("finds a code typed in lower case with a space", async () => {
    const { booking } = await bookTable("Ada");
    await bookTable("Bora");
    const search = `${booking.code.slice(0, 4)} ${booking.code.slice(4)}`.toLowerCase();

    expect(await searchNames({ search })).toEqual(["Ada"]);
  });

  it("filters by an inclusive range of dates", async () => {
    await bookTable("Ada", "2027-06-11");
    await bookTable("Bora", "2027-06-12");
    await bookTable("Can", "2027-06-13");

    expect(await searchNames({ startDate: "2027-06-12", endDate: "2027-06-12" })).toEqual(["Bora"]);
  });

  it.each(["venueId", "kind", "status"])("filters by %s", async field => {
    await bookTable("Ada");
    const { booking } = await bookAsNewVisitor(
      server,
      buildStayRequest(await createOpenRoomType(server)),
      { name: "Bora" },
    );

    expect(await searchNames({ [field]: booking[field] })).toEqual(["Bora"]);
  });

  it("fills a page of a search with the first matches in order", async () => {
    await bookTable("Bora Kaya", "2027-06-12");
    await bookTable("Deniz Arslan", "2027-06-15");
    await bookTable("Can Kaya", "2027-06-13");
    await bookTable("Ada Kaya", "2027-06-11");

    const names = await searchNames({ search: "kaya", order: "desc", limit: 2 });

    expect(names).toEqual(["Can Kaya", "Bora Kaya"]);
  });

  it.each([
    ["asc", "Can"],
    ["desc", "Ada"],
  ])("continues from nextCursor in order %s", async (order, expectedName) => {
    await bookTable("Bora", "2027-06-12");
    await bookTable("Can", "2027-06-13");
    await bookTable("Ada", "2027-06-11");
    const { client } = await createStaff(server, "administrator");

    const firstPage = await client.get("/staff/bookings").query({ order, limit: 2 });
    const lastPage = await client
      .get("/staff/bookings")
      .query({ order, limit: 2, cursor: firstPage.body.nextCursor });

    expect(lastPage.body).toMatchObject({ items: [{ guestName: expectedName }], nextCursor: null });
  });

  it("shows a manager only their own venues", async () => {
    const { booking } = await bookTable("Ada");
    await bookTable("Bora");
    const { client } = await createStaff(server, "manager", [booking.venueId]);

    expect((await client.get("/staff/bookings")).body.items).toMatchObject([{ id: booking.id }]);
  });

  it("keeps the booking of a deleted account, without a name", async () => {
    await bookTable("Ada");
    await server.database.delete(users);

    expect(await searchNames({})).toEqual([null]);
  });
});
