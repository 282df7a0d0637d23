import { eq } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import {
  bookingChangeRequests,
  type BookingHistoryRow,
  type BookingRow,
} from "../../src/database/schema/bookings.js";
import type { Locale } from "../../src/database/schema/columns.js";
import { events } from "../../src/database/schema/events.js";
import {
  countQueuedJobs,
  enqueueBookingChange,
  enqueueConfirmation,
  insertBooking,
} from "../support/booking-changes.js";
import { createRoomType } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));

async function arrangeBooking(overrides: Partial<BookingRow> = {}, locale: Locale = "en") {
  const visitor = await createVisitor(server, { locale });
  const booking = await insertBooking(server, visitor.id, overrides);
  async function mailChange(entry: Partial<BookingHistoryRow> = {}) {
    await enqueueBookingChange(server, booking.id, entry);
    await server.runQueuedJobs();
    return inbox.getLastMessage(visitor.email);
  }
  return { booking, mailChange };
}

describe("booking mail", () => {
  it.each([
    ["created", "visitor", "pending", "We have your request"],
    ["created", "visitor", "confirmed", "Your booking is confirmed"],
    ["confirmed", "staff", "confirmed", "Your booking is confirmed"],
    ["declined", "staff", "declined", "Your request was declined"],
    ["expired", "system", "declined", "Your request has expired"],
    ["modified", "visitor", "confirmed", "Your booking is updated"],
    ["modified", "staff", "confirmed", "The venue changed your booking"],
    ["cancelled", "visitor", "cancelled", "Your booking is cancelled"],
    ["cancelled", "staff", "cancelled", "The venue cancelled your booking"],
    ["markedNoShow", "staff", "no_show", "We missed you"],
    ["changeRequested", "visitor", "confirmed", "We have your change request"],
    ["changeWithdrawn", "visitor", "confirmed", "Your change request is withdrawn"],
    ["changeAccepted", "staff", "confirmed", "Your change is confirmed"],
    ["changeDeclined", "staff", "confirmed", "Your change was declined"],
    ["changeExpired", "system", "confirmed", "Your change request has expired"],
  ] as const)("for %s by %s, leaving it %s, says: %s", async (action, actor, status, title) => {
    const { mailChange } = await arrangeBooking({ kind: "room" });

    const mail = await mailChange({ action, actor, status });

    expect(mail.subject).toBe(`${title}: Harbour House`);
  });

  it.each([
    ["event", "Your session is cancelled: Evening Concert"],
    ["boat", "Your sailing is cancelled: Evening Concert"],
  ] as const)("words a cancelled %s session for its kind", async (kind, subject) => {
    const { mailChange } = await arrangeBooking({ kind });

    const mail = await mailChange({ action: "sessionCancelled", status: "cancelled" });

    expect(mail.subject).toBe(subject);
  });

  it.each([
    ["room", "en", "Check-out: Monday 14 June 2027, 12:00"],
    ["room", "en", "Price: ₺12,000, paid at the hotel"],
    ["room", "tr", "Ücret: ₺12.000, otelde ödenir"],
    ["table", "en", "When: Saturday 12 June 2027, 19:30"],
    ["table", "tr", "Tarih: 12 Haziran 2027 Cumartesi, 19:30"],
    ["table", "en", "cancel in the app until Saturday 12 June 2027, 17:30"],
    ["event", "en", "Price: ₺500, paid at the venue"],
    ["package", "tr", "Paket: Akşam Konseri"],
    ["boat", "tr", "Yer: Liman Evi, Batı Rıhtımı"],
  ] as const)("for a %s in %s states: %s", async (kind, locale, expectedLine) => {
    const { mailChange } = await arrangeBooking({ kind }, locale);

    expect((await mailChange()).text).toContain(expectedLine);
  });

  it("states the booking code", async () => {
    const { mailChange } = await arrangeBooking({ code: "K7M2P9QX" });

    expect((await mailChange()).text).toContain("Booking code: K7M2P9QX");
  });

  it("links to the booking through the server's https page", async () => {
    const { booking, mailChange } = await arrangeBooking();

    expect((await mailChange()).html).toContain(
      `href="https://meltem.example/open/bookings/${booking.id}"`,
    );
  });

  it("quotes the reason for a decline as text", async () => {
    const { mailChange } = await arrangeBooking({ kind: "room" });

    const mail = await mailChange({ action: "declined", status: "declined", reason: "<b>Full" });

    expect(mail.html).toContain("&lt;b&gt;Full");
  });

  it("names both days for a table after midnight", async () => {
    const { mailChange } = await arrangeBooking({
      startAt: toInstant("2027-06-13", "00:30"),
      endAt: toInstant("2027-06-13", "02:30"),
    });

    expect((await mailChange()).text).toContain("Sunday 13 June 2027, 00:30 (Saturday night)");
  });

  it("refers to the venue once the change deadline has passed", async () => {
    const { mailChange } = await arrangeBooking();
    vi.setSystemTime(toInstant("2027-06-12", "17:31"));

    expect((await mailChange()).text).toContain("To change or cancel this booking, please call");
  });

  it("states a boat's boarding time", async () => {
    const { booking, mailChange } = await arrangeBooking({ kind: "boat" });
    await server.database
      .update(events)
      .set({ boat: { type: "trip", boardingMinutes: 20, stepFreeBoarding: true } })
      .where(eq(events.venueId, booking.venueId));

    expect((await mailChange()).text).toContain("Boarding: 20:40");
  });

  it("states the requested stay of a change request", async () => {
    const { booking, mailChange } = await arrangeBooking({ kind: "room" });
    const loft = await createRoomType(server, { name: { en: "Sail Loft", tr: "Yelken Loft" } });
    await server.database.insert(bookingChangeRequests).values({
      bookingId: booking.id,
      roomTypeId: loft.id,
      checkIn: "2027-06-20",
      checkOut: "2027-06-21",
      startAt: toInstant("2027-06-20", "15:00"),
      endAt: toInstant("2027-06-21", "12:00"),
      nights: [],
      totalPrice: "8500.50",
      guests: 3,
      children: 1,
    });

    const mail = await mailChange({ action: "changeRequested", actor: "visitor" });

    expect(mail.text).toContain(
      "Sail Loft\n20–21 June 2027\n3 guests, including 1 child\n₺8,500.50",
    );
  });

  it("is not sent for a booking without an account", async () => {
    await enqueueConfirmation(server, null);

    await server.runQueuedJobs();

    expect(inbox.messages).toEqual([]);
    expect(await countQueuedJobs(server)).toBe(0);
  });
});

describe("calendar attachment", () => {
  it("spans the booking in UTC", async () => {
    const { mailChange } = await arrangeBooking();

    expect((await mailChange()).calendar).toMatch(
      /DTSTART:20270612T163000Z\s+DTEND:20270612T183000Z/,
    );
  });

  it("is tentative while a room is pending", async () => {
    const { mailChange } = await arrangeBooking({ kind: "room" });

    const mail = await mailChange({ action: "created", actor: "visitor", status: "pending" });

    expect(mail.calendar).toContain("STATUS:TENTATIVE");
  });

  it("keeps its UID and raises its sequence with each change", async () => {
    const { booking, mailChange } = await arrangeBooking();

    const firstMail = await mailChange();
    const secondMail = await mailChange({ action: "modified" });

    expect(firstMail.calendar).toContain(`UID:${booking.id}\r\nSEQUENCE:0`);
    expect(secondMail.calendar).toContain(`UID:${booking.id}\r\nSEQUENCE:1`);
  });

  it.each(["cancelled", "declined"] as const)("cancels the entry of a %s booking", async status => {
    const { mailChange } = await arrangeBooking({ kind: "room" });

    const mail = await mailChange({ action: status, status });

    expect(mail.calendar).toMatch(/METHOD:CANCEL.*STATUS:CANCELLED/s);
  });
});
